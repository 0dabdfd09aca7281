from datetime import timedelta

import pytest


@pytest.mark.parametrize(
    ("method", "path", "limit"),
    [
        ("POST", "/auth/signup", 20),
        ("POST", "/auth/login", 10),
        ("POST", "/auth/password-reset", 3),
        ("POST", "/auth/password-reset/confirm", 30),
        ("PUT", "/me/password", 10),
        ("DELETE", "/me", 10),
        ("PUT", "/scanner", 10),
        ("POST", "/scans/import", 60),
        ("POST", "/support-messages", 5),
    ],
)
def test_invalid_requests_count_toward_the_limit(client, method, path, limit):
    client.environ_base["REMOTE_ADDR"] = "192.0.2.1"

    statuses = [client.open(path, method=method, json={}).status_code for _ in range(limit + 1)]

    assert statuses.index(429) == limit


def test_log_in_limit_of_an_email_spans_addresses_and_spellings(client):
    for index in range(10):
        client.environ_base["REMOTE_ADDR"] = f"192.0.2.{index}"
        client.log_in(email=" " * index + "ADA@example.com", password="incorrect")

    response = client.log_in()

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 301


def test_log_in_limit_of_an_address_spans_emails(client):
    for index in range(30):
        client.log_in(email=f"user{index}@example.com")

    assert client.log_in().status_code == 429


def test_log_in_works_again_after_the_period(client, clock):
    for _ in range(11):
        client.log_in(password="incorrect")

    clock.shift(timedelta(minutes=5, seconds=1))

    assert client.log_in().status_code == 200


def test_users_at_one_address_have_separate_limits(client, other_client):
    for _ in range(11):
        client.pair_scanner("guess")

    assert other_client.pair_scanner("guess").status_code == 422
