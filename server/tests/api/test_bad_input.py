from io import BytesIO

import pytest
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

MULTIPART_TYPE = "multipart/form-data; boundary=boundary"


class UnreadableStream(BytesIO):
    def read(self, *arguments):
        raise AssertionError("the request body was read")

    readinto = read


def post_unreadable_upload(client, content_length):
    return client.post(
        "/scans/import",
        input_stream=UnreadableStream(),
        content_type=MULTIPART_TYPE,
        environ_overrides={"CONTENT_LENGTH": str(content_length)},
    )


def test_oversized_upload_is_refused_before_it_is_read(client):
    response = post_unreadable_upload(client, 101_000_000)

    assert (response.status_code, response.json["code"]) == (413, "file_too_large")


def test_anonymous_upload_is_refused_before_it_is_read(anonymous_client):
    assert post_unreadable_upload(anonymous_client, 1000).status_code == 401


@pytest.mark.parametrize("is_input_terminated", [False, True], ids=["werkzeug", "gunicorn"])
def test_upload_cut_halfway_stores_nothing(device, capture_id, storage, is_input_terminated):
    mesh = FileStorage(BytesIO(b"x" * 200_000), "capture.ply")
    _, body = encode_multipart({"attemptNumber": "1", "weightKg": "70", "file": mesh}, "boundary")
    environ = {"wsgi.input_terminated": True} if is_input_terminated else {}

    response = device.put(
        f"/device/scans/{capture_id}/capture",
        input_stream=BytesIO(body[:100_000]),
        content_type=MULTIPART_TYPE,
        environ_overrides=environ | {"CONTENT_LENGTH": str(len(body))},
    )

    assert response.json["code"] == "malformed_request"
    assert storage.objects == {}


def test_oversized_json_is_refused(client):
    response = client.patch("/me", json={"name": "x" * 200_000})

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b'"{}"', b"\xff", b"[" * 100_000, b'{"heightCm": ' + b"9" * 5000 + b"}"],
    ids=["truncated", "array", "string", "binary", "nested", "huge integer"],
)
def test_malformed_json_is_a_bad_request(client, body):
    response = client.patch("/me", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "malformed_request")


@pytest.mark.parametrize(
    "body",
    [
        r'{"name": "a\u0000b"}',
        r'{"name": "\ud83d"}',
        r'{"\ud83d": 1}',
        '{"heightCm": NaN}',
        '{"heightCm": Infinity}',
        '{"heightCm": 1' + "0" * 400 + "}",
        '{"birthDate": 0}',
    ],
    ids=["NUL", "surrogate", "surrogate key", "NaN", "infinity", "huge number", "numeric date"],
)
def test_unstorable_value_is_refused(client, body):
    assert client.patch("/me", data=body, content_type="application/json").status_code == 422


@pytest.mark.parametrize("patch", [{"note": "a\0b"}, {"tags": ["a\0b"]}])
def test_nul_in_a_note_or_tag_is_refused(client, capture_id, patch):
    assert client.patch(f"/scans/{capture_id}", json=patch).status_code == 422


@pytest.mark.parametrize("email", ["a\0@example.com", "\ud83d@example.com", ["a"]], ids=ascii)
def test_unstorable_email_is_refused(anonymous_client, email):
    assert anonymous_client.log_in(email=email).status_code == 422


@pytest.mark.parametrize("weight", ["9" * 5000, "[" * 5000], ids=["huge integer", "nested"])
def test_huge_form_value_is_a_bad_request(client, weight):
    assert client.import_scan(weightKg=weight).status_code == 400


@pytest.mark.parametrize(
    "query",
    ["cursor=x", "cursor=%00", "cursor=é", "limit=0", "limit=501", "idPrefixes=", "idPrefixes=%00"],
)
def test_invalid_page_query_is_refused(client, query):
    assert client.get(f"/scans?{query}").status_code == 422


@pytest.mark.parametrize("path", ["/scans/1", "/samples/%00/scans", "/samples/nobody/scans", "/x"])
def test_unknown_path_is_a_json_not_found(client, path):
    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (404, "not_found")
