import shutil
from contextlib import suppress
from pathlib import Path
from typing import IO


class FilesystemStorage:
    """Storage in a local directory, where a key is a relative path."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_object(self, key: str, content: IO[bytes]) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            shutil.copyfileobj(content, file)

    def read_object(self, key: str) -> bytes:
        return (self._directory / key).read_bytes()

    def list_keys(self, prefix: str) -> list[str]:
        paths = (self._directory / prefix).rglob("*")
        return [path.relative_to(self._directory).as_posix() for path in paths if path.is_file()]

    def delete_prefix(self, prefix: str) -> None:
        # A prefix with no objects has no directory.
        with suppress(FileNotFoundError):
            shutil.rmtree(self._directory / prefix)
