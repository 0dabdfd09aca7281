from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from statura.errors import ServiceUnavailableError

MAXIMUM_KEYS_PER_DELETION = 1000


class S3Storage:
    """Storage in an S3 bucket. boto3 reads the credentials and the region from its own sources."""

    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            config=Config(
                connect_timeout=3,
                read_timeout=15,
                retries={"mode": "standard", "total_max_attempts": 2},
            ),
        )

    def write_object(self, key: str, content: IO[bytes]) -> None:
        with self._translate_errors(key):
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def read_object(self, key: str) -> bytes:
        with self._translate_errors(key):
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()

    def list_keys(self, prefix: str) -> list[str]:
        paginator = self._client.get_paginator("list_objects_v2")
        with self._translate_errors(prefix):
            pages = paginator.paginate(Bucket=self._bucket, Prefix=prefix)
            return [item["Key"] for page in pages for item in page.get("Contents", [])]

    def delete_prefix(self, prefix: str) -> None:
        keys = self.list_keys(prefix)
        with self._translate_errors(prefix):
            for start in range(0, len(keys), MAXIMUM_KEYS_PER_DELETION):
                self._delete_objects(keys[start : start + MAXIMUM_KEYS_PER_DELETION])

    def _delete_objects(self, keys: list[str]) -> None:
        result = self._client.delete_objects(
            Bucket=self._bucket, Delete={"Objects": [{"Key": key} for key in keys]}
        )
        # S3 reports the failure of individual keys in a successful response.
        if errors := result.get("Errors"):
            raise ServiceUnavailableError(f"S3 did not delete {len(errors)} objects: {errors[0]}")

    @contextmanager
    def _translate_errors(self, key: str) -> Iterator[None]:
        try:
            yield
        except self._client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(key) from error
        except (BotoCoreError, ClientError) as error:
            raise ServiceUnavailableError(f"S3 request for {key} failed: {error}") from error
