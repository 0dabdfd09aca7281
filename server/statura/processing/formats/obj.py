"""Read the geometry of a Wavefront OBJ file.

trimesh's reader is not used: it resolves relative indices against the end of the file, which
scrambles a file of several objects, and it skips statements that are indented or contain tabs.
"""

from array import array
from io import BytesIO, TextIOWrapper

import numpy as np

from statura.processing.formats.polygons import (
    MAXIMUM_VERTEX_COUNT,
    check_count,
    check_triangle_count,
    triangulate_polygons,
)
from statura.processing.mesh import Mesh

MAXIMUM_LINE_LENGTH = 100_000
# Positions, normals and texture coordinates each take one line for each vertex.
MAXIMUM_LINE_COUNT = 3 * MAXIMUM_VERTEX_COUNT
HEADER_KEYWORDS = frozenset({"mtllib", "usemtl", "o", "g", "s"})


def read_obj(file_bytes: bytes) -> Mesh:
    check_triangle_count(file_bytes.count(b"\nf "))
    check_count("vertices", file_bytes.count(b"\nv "), MAXIMUM_VERTEX_COUNT)
    check_count("lines", max(file_bytes.count(b"\n"), file_bytes.count(b"\r")), MAXIMUM_LINE_COUNT)
    coordinates, corners, corner_counts = array("d"), array("q"), array("q")
    has_other_content = False
    text = TextIOWrapper(BytesIO(file_bytes), encoding="utf-8-sig", errors="replace")
    for line_number, line in enumerate(text, start=1):
        if len(line) > MAXIMUM_LINE_LENGTH:
            raise ValueError(f"line {line_number} exceeds {MAXIMUM_LINE_LENGTH} characters")
        match line.partition("#")[0].split():
            case ["v", x, y, z, *_]:
                coordinates.extend((float(x), float(y), float(z)))
            case ["f", *references] if len(references) >= 3:
                corner_counts.append(len(references))
                for reference in references:
                    # Indices start at 1; a negative one counts back from the latest vertex.
                    index = int(reference.partition("/")[0])
                    corners.append(index - 1 if index >= 0 else index + len(coordinates) // 3)
                check_triangle_count(len(corners) - 2 * len(corner_counts))
            case ["v" | "f", *values]:
                raise ValueError(f"line {line_number} has {len(values)} values; minimum is 3")
            case [keyword, *_] if keyword not in HEADER_KEYWORDS:
                has_other_content = True
    if has_other_content and not coordinates:
        raise ValueError("file has content but no vertex statement")
    faces = triangulate_polygons(np.asarray(corners), np.asarray(corner_counts))
    return Mesh(np.asarray(coordinates).reshape(-1, 3), faces)
