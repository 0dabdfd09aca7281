import pytest


@pytest.fixture
def patch_scan(client, create_scan):
    scan_id = create_scan()["id"]
    return lambda **patch: client.patch(f"/scans/{scan_id}", json=patch).json


@pytest.mark.parametrize("note", ["💪" * 2000, "  leading\nand trailing ", "'; DROP TABLE scans"])
def test_note_is_stored_verbatim(patch_scan, note):
    patch_scan(note=note)

    assert patch_scan()["note"] == note


def test_note_past_the_limit_is_refused_with_its_length(patch_scan):
    assert patch_scan(note="💪" * 2013) == {
        "code": "note_too_long",
        "message": "note has 2013 characters; maximum is 2000",
        "fieldErrors": {"note": "note_too_long"},
    }


def test_editing_tags_keeps_the_note(patch_scan):
    patch_scan(note="After breakfast")

    assert patch_scan(tags=["cut"])["note"] == "After breakfast"


def test_tag_is_removable_from_a_scan_with_no_note(patch_scan):
    patch_scan(tags=["cut"])

    assert patch_scan(tags=[])["tags"] == []


def test_tags_are_trimmed(patch_scan):
    assert patch_scan(tags=[" cut "])["tags"] == ["cut"]


def test_duplicate_tags_keep_the_first_spelling(patch_scan):
    assert patch_scan(tags=["Été", " été ", "cut"])["tags"] == ["Été", "cut"]


@pytest.mark.parametrize(
    ("tags", "expected_code"),
    [
        (["x" * 31], "tag_too_long"),
        ([str(index) for index in range(11)], "too_many_tags"),
        ([" "], "validation_failed"),
    ],
)
def test_invalid_tags_are_refused(patch_scan, tags, expected_code):
    assert patch_scan(tags=tags)["code"] == expected_code


def test_edit_that_arrives_after_a_newer_one_is_refused(patch_scan):
    patch_scan(note="Newer", sequenceNumber=1_800_000_000_002)

    assert patch_scan(note="Older", sequenceNumber=1_800_000_000_001)["code"] == "stale_edit"
    assert patch_scan()["note"] == "Newer"


def test_retransmitted_edit_succeeds(patch_scan):
    patch_scan(note="Fasted", sequenceNumber=2)

    assert patch_scan(note="Fasted", sequenceNumber=2)["note"] == "Fasted"


def test_edit_without_a_sequence_number_always_applies(patch_scan):
    patch_scan(note="Numbered", sequenceNumber=2)

    assert patch_scan(note="Unnumbered")["note"] == "Unnumbered"


def test_each_session_has_its_own_sequence_numbers(client, patch_scan):
    patch_scan(note="First phone", sequenceNumber=2)
    client.use_session(client.log_in().json)

    assert patch_scan(note="Second phone", sequenceNumber=1)["note"] == "Second phone"


def test_note_written_during_processing_survives_the_result(client, worker, pipeline):
    scan_id = client.import_scan().json["id"]
    pipeline.on_next_call = lambda: client.patch(f"/scans/{scan_id}", json={"note": "Fasted"})

    worker.run_queued_tasks()

    assert client.get_scan(scan_id)["note"] == "Fasted"


def test_suggestions_merge_spellings_and_sort_by_use(client):
    for tags in (["cut", "Morning"], ["Morning"], ["morning", "cut"], ["bulk"]):
        client.patch(f"/scans/{client.import_scan().json['id']}", json={"tags": tags})

    suggestions = [(tag["label"], tag["usageCount"]) for tag in client.get("/tags").json]

    assert suggestions == [("Morning", 3), ("cut", 2), ("bulk", 1)]
