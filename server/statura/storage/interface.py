from typing import IO, Protocol


class Storage(Protocol):
    """An object store. Every method raises ServiceUnavailableError when it is unreachable."""

    def write_object(self, key: str, content: IO[bytes]) -> None:
        """Store `content` under `key`."""

    def read_object(self, key: str) -> bytes:
        """Return the object's content, or raise FileNotFoundError."""

    def list_keys(self, prefix: str) -> list[str]:
        """Return every key that starts with `prefix`, which ends with a slash."""

    def delete_prefix(self, prefix: str) -> None:
        """Delete every object whose key starts with `prefix`, which ends with a slash."""
