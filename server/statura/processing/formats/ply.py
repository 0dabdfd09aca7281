"""Read the geometry of an ASCII or binary PLY file.

trimesh's reader is not used: it refuses a binary file that mixes triangles and quads, and it
accepts a truncated ASCII file.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from statura.processing.arrays import FloatArray, IntArray
from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.formats.polygons import (
    MAXIMUM_VERTEX_COUNT,
    check_count,
    check_triangle_count,
    triangulate_polygons,
)
from statura.processing.mesh import Mesh

HEADER_PATTERN = re.compile(rb"ply\s.*?^[ \t]*end_header[ \t]*\r?\n", re.DOTALL | re.MULTILINE)
MAXIMUM_HEADER_BYTES = 16_384
BYTE_ORDERS = {"binary_little_endian": "<", "binary_big_endian": ">"}
TYPE_CODES = {
    **{"char": "i1", "uchar": "u1", "short": "i2", "ushort": "u2", "int": "i4", "uint": "u4"},
    **{"int8": "i1", "uint8": "u1", "int16": "i2", "uint16": "u2", "int32": "i4", "uint32": "u4"},
    **{"float": "f4", "double": "f8", "float32": "f4", "float64": "f8"},
}
CORNER_PROPERTY_NAMES = ("vertex_indices", "vertex_index")
BATCH_RECORD_COUNT = 2048
MAXIMUM_SKIPPED_RECORD_COUNT = 100_000


@dataclass(frozen=True)
class Property:
    name: str
    value_type: np.dtype[np.generic]
    length_type: np.dtype[np.generic] | None = None
    """Set for a list."""

    @cached_property
    def length_name(self) -> str:
        return f"{self.name} length"


@dataclass(frozen=True)
class Element:
    name: str
    record_count: int
    properties: list[Property] = field(default_factory=list)


class RecordReader:
    """Reads the elements of a binary body in order."""

    def __init__(self, body: memoryview) -> None:
        self._body = body
        self._offset = 0

    def read_batches(self, element: Element) -> Iterator[NDArray[np.void]]:
        """Yield the element's records, in batches whose lists have equal lengths."""
        remaining_count = element.record_count
        while remaining_count > 0:
            record_type = self._read_record_type(element)
            available_count = (self._body.nbytes - self._offset) // record_type.itemsize
            if available_count == 0:
                raise ValueError(f"file ends before {remaining_count} {element.name} records")
            count = min(remaining_count, available_count, BATCH_RECORD_COUNT)
            records = np.frombuffer(self._body, record_type, count, self._offset)
            for item in element.properties:
                if item.length_type is not None:
                    records = records[: count_leading_equal_values(records[item.length_name])]
            self._offset += records.nbytes
            remaining_count -= len(records)
            yield records

    def _read_record_type(self, element: Element) -> np.dtype[np.void]:
        """Return the layout of the next record."""
        fields: list[tuple[str, np.dtype[np.generic], tuple[int, ...]]] = []
        offset = self._offset
        for item in element.properties:
            length = 1
            if item.length_type is not None:
                length = int(np.frombuffer(self._body, item.length_type, 1, offset)[0])
                fields.append((item.length_name, item.length_type, ()))
                offset += item.length_type.itemsize
            fields.append((item.name, item.value_type, (length,)))
            offset += length * item.value_type.itemsize
        return np.dtype(fields)


def count_leading_equal_values(values: NDArray[np.generic]) -> int:
    is_different = values != values[0]
    return int(is_different.argmax()) if is_different.any() else len(values)


def read_ply(file_bytes: bytes) -> Mesh:
    header = HEADER_PATTERN.search(file_bytes, endpos=MAXIMUM_HEADER_BYTES)
    if header is None:
        raise ValueError("file has no PLY header")
    encoding, elements = parse_header(header[0].decode("ascii", errors="replace"))
    check_elements(elements)
    body = file_bytes[header.end() :]
    # Parsed, an ASCII body is a binary body in which every value is a double.
    reader = RecordReader(
        np.fromstring(body, sep=" ").data if encoding == "ascii" else memoryview(body)
    )
    vertices: FloatArray = np.empty((0, 3))
    faces: IntArray = np.empty((0, 3), dtype=np.int64)
    skipped_count = 0
    for element in elements:
        batches = reader.read_batches(element)
        if element.name == "vertex":
            vertices = np.vstack([np.hstack([batch[name] for name in "xyz"]) for batch in batches])
        elif element.name == "face":
            faces = read_faces(element, batches)
        else:
            skipped_count += element.record_count
            check_count(
                "other records before its geometry", skipped_count, MAXIMUM_SKIPPED_RECORD_COUNT
            )
            # Consuming the batches advances the reader past the element.
            list(batches)
        if len(vertices) > 0 and len(faces) > 0:
            break
    return Mesh(vertices.astype(np.float64), faces)


def parse_header(header: str) -> tuple[str, list[Element]]:
    """Return the body's encoding and the elements that have records."""
    encoding = ""
    elements: list[Element] = []
    for line in header.splitlines():
        match line.split():
            case ["format", name, _]:
                encoding = name
            case ["element", name, count]:
                elements.append(Element(name, int(count)))
            case ["property", "list", length_type, value_type, name] if elements:
                types = parse_type(value_type, encoding), parse_type(length_type, encoding)
                elements[-1].properties.append(Property(name, *types))
            case ["property", value_type, name] if elements:
                elements[-1].properties.append(Property(name, parse_type(value_type, encoding)))
            case ["element" | "property", *_]:
                raise ValueError(f"malformed header line {line!r}")
    return encoding, [item for item in elements if item.record_count > 0 and item.properties]


def check_elements(elements: list[Element]) -> None:
    """Refuse what the header alone rules out, before the body is parsed."""
    counts = {element.name: element.record_count for element in elements}
    if len(counts) < len(elements):
        raise ValueError("header declares an element twice")
    if "vertex" in counts and "face" not in counts:
        raise MeshRejectedError(RejectionReason.POINT_CLOUD, "header declares no faces")
    check_triangle_count(counts.get("face", 0))
    check_count("vertices", counts.get("vertex", 0), MAXIMUM_VERTEX_COUNT)


def parse_type(type_name: str, encoding: str) -> np.dtype[np.generic]:
    if encoding == "ascii":
        return np.dtype(np.float64)
    if encoding not in BYTE_ORDERS or type_name not in TYPE_CODES:
        raise ValueError(f"unknown format {encoding!r} or property type {type_name!r}")
    return np.dtype(BYTE_ORDERS[encoding] + TYPE_CODES[type_name])


def read_faces(element: Element, batches: Iterator[NDArray[np.void]]) -> IntArray:
    names = [item.name for item in element.properties if item.name in CORNER_PROPERTY_NAMES]
    if not names:
        raise ValueError("face element has no vertex_indices property")
    polygon_groups = [batch[names[0]] for batch in batches]
    polygon_counts, corner_counts = np.transpose([polygons.shape for polygons in polygon_groups])
    corners = np.concatenate(polygon_groups, axis=None)
    return triangulate_polygons(corners, np.repeat(corner_counts, polygon_counts)).astype(np.int64)
