"""The contract of Storage, on each implementation."""

from io import BytesIO

import boto3
import pytest
from moto import mock_aws

from dev.storage import FilesystemStorage
from statura.errors import ServiceUnavailableError
from statura.storage.s3 import S3Storage
from tests.api.fakes import FakeStorage


@pytest.fixture
def s3_storage(monkeypatch):
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("AWS_IGNORE_CONFIGURED_ENDPOINT_URLS", "true")
    with mock_aws():
        boto3.client("s3").create_bucket(Bucket="scans")
        yield S3Storage("scans", endpoint_url=None)


@pytest.fixture
def filesystem_storage(tmp_path):
    return FilesystemStorage(tmp_path)


@pytest.fixture
def fake_storage():
    return FakeStorage()


@pytest.fixture(params=["s3_storage", "filesystem_storage", "fake_storage"])
def storage(request):
    return request.getfixturevalue(request.param)


def test_written_object_is_read_back(storage):
    storage.write_object("users/a/1/mesh", BytesIO(b"\x00\xffmesh"))

    assert storage.read_object("users/a/1/mesh") == b"\x00\xffmesh"


def test_listing_returns_the_nested_keys_of_one_prefix(storage):
    storage.write_object("users/a/1/mesh", BytesIO(b"mesh"))
    storage.write_object("users/ab/1/mesh", BytesIO(b"mesh"))

    assert storage.list_keys("users/a/") == ["users/a/1/mesh"]


def test_deleting_a_prefix_removes_its_nested_objects(storage):
    storage.write_object("users/a/1/mesh", BytesIO(b"mesh"))

    storage.delete_prefix("users/a/")

    with pytest.raises(FileNotFoundError):
        storage.read_object("users/a/1/mesh")


def test_deleting_an_empty_prefix_keeps_a_similar_one(storage):
    storage.write_object("users/ab/1/mesh", BytesIO(b"mesh"))

    storage.delete_prefix("users/a/")

    assert storage.read_object("users/ab/1/mesh") == b"mesh"


def test_missing_bucket_is_an_outage_and_not_a_missing_object(s3_storage):
    with pytest.raises(ServiceUnavailableError):
        S3Storage("missing-bucket", endpoint_url=None).read_object("users/a/1/mesh")
