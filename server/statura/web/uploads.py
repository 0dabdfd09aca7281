"""Mesh uploads: the form field, and the content that operations receive."""

from dataclasses import dataclass
from pathlib import PurePosixPath
from typing import IO, Annotated

from pydantic import PlainValidator, WithJsonSchema
from pydantic_core import PydanticCustomError
from werkzeug.datastructures import FileStorage

from statura.errors import ErrorCode
from statura.processing.loading import MAXIMUM_FILE_BYTES, MeshFormat, find_mesh_format


@dataclass(frozen=True)
class MeshUpload:
    content: IO[bytes]
    mesh_format: MeshFormat


def _parse_mesh_upload(file: object) -> MeshUpload:
    if not isinstance(file, FileStorage):
        raise PydanticCustomError(ErrorCode.INVALID_VALUE, "is not a file part")
    mesh_format = find_mesh_format(PurePosixPath(file.filename or ""))
    if mesh_format is None:
        raise PydanticCustomError(
            ErrorCode.UNSUPPORTED_FORMAT,
            "has a filename whose extension is not one of {formats}",
            {"formats": ", ".join(MeshFormat)},
        )
    return MeshUpload(file.stream, mesh_format)


MeshFile = Annotated[
    MeshUpload,
    PlainValidator(_parse_mesh_upload),
    WithJsonSchema(
        {
            "type": "string",
            "format": "binary",
            "description": f"At most {MAXIMUM_FILE_BYTES} bytes. "
            f"The filename's extension gives the format: {', '.join(MeshFormat)}.",
        }
    ),
]
