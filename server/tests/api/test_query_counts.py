import pytest
from sqlalchemy import Engine, event


@pytest.fixture
def count_queries():
    """Return a function that calls its argument and returns the number of SQL statements."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    def count_statements(send_request):
        statements.clear()
        assert send_request().status_code == 200
        return len(statements)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield count_statements
    event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize("scan_count", [1, 10])
def test_reads_take_two_queries_at_any_scan_count(client, create_scan, count_queries, scan_count):
    scans = [create_scan() for _ in range(scan_count)]
    paths = ["/scans", f"/scans/{scans[0]['id']}", "/scans/revision", "/tags", "/export.csv"]

    query_counts = {path: count_queries(lambda path=path: client.get(path)) for path in paths}

    assert query_counts == dict.fromkeys(paths, 2)


def test_idle_heartbeat_takes_four_statements(device, clock, count_queries):
    clock.shift(5)

    assert count_queries(device.send_heartbeat) == 4
