import struct

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.variations import create_box, encode_mesh
from statura.processing.errors import MeshRejectedError
from statura.processing.loading import MeshFormat, load_mesh

BOX = create_box([1, 2, 3], 0)
SQUARE_OBJ = "v 0 0 0\nv 1 0 0\nv 1 1 0\nv 0 1 0\n"
# A unit square with a triangle of area 0.5 beside it.
POLYGON_VERTICES = [(0, 0, 0), (1, 0, 0), (1, 1, 0), (0, 1, 0), (2, 0, 0)]
POLYGONS = [(1, 4, 2), (0, 1, 2, 3)]
ASCII_PLY_BODY = b"0 0 0 9\n1 0 0 9\n1 1 0 9\n0 1 0 9\n2 0 0 9\n3 1 4 2\n4 0 1 2 3\n"
ASCII_STL = (
    b"solid a\nfacet normal 0 0 1\nouter loop\nvertex 0 0 0\nvertex 1 0 0\nvertex 0 1 0\n"
    b"endloop\nendfacet\nendsolid a\n"
)


def create_ply_header(encoding="ascii", vertex_count=5, face_count=2):
    return (
        f"ply\nformat {encoding} 1.0\ncomment TextureFile missing.png\n"
        f"element vertex {vertex_count}\n"
        "property float x\nproperty float y\nproperty float z\nproperty uchar red\n"
        f"element face {face_count}\nproperty list uchar int vertex_indices\nend_header\n"
    ).encode()


def load_area(file_bytes, mesh_format):
    return load_mesh(file_bytes, MeshFormat(mesh_format)).face_areas.sum()


def get_rejection_reason(file_bytes, mesh_format):
    with pytest.raises(MeshRejectedError) as error:
        load_mesh(file_bytes, MeshFormat(mesh_format))
    return error.value.reason


@pytest.mark.parametrize("mesh_format", MeshFormat)
def test_box_loads_from_each_format(mesh_format):
    assert load_area(encode_mesh(BOX, mesh_format), mesh_format) == pytest.approx(22)


@pytest.mark.parametrize(
    "text",
    [
        SQUARE_OBJ + "f 1 2 3 4",
        SQUARE_OBJ + "f 1/1/1 2/2/1 3/3/1\nf 1//1 3//1 4//1 # comment\n",
        SQUARE_OBJ + "f -4 -3 -2 -1\no second\nv 9 9 9\n",
        "mtllib missing.mtl\n" + SQUARE_OBJ + "usemtl skin\nf 1 2 3 4\n",
        SQUARE_OBJ.replace("\n", " 0.5 0.5 0.5\n") + "f 1 2 3 4\n",
        "\ufeff" + SQUARE_OBJ.replace(" ", "\t").replace("\n", "\r\n  ") + "f 1 2 3 4",
    ],
    ids=["quad", "attributes", "relative indices", "material", "colors", "whitespace"],
)
def test_obj_dialect_loads_as_unit_square(text):
    assert load_area(text.encode(), "obj") == pytest.approx(1)


@pytest.mark.parametrize("line_ending", [b"\n", b"\r\n"])
def test_ascii_ply_mixes_triangles_and_quads(line_ending):
    file_bytes = (create_ply_header() + ASCII_PLY_BODY).replace(b"\n", line_ending)

    assert load_area(file_bytes, "ply") == pytest.approx(1.5)


@pytest.mark.parametrize(("endianness", "byte_order"), [("little", "<"), ("big", ">")])
def test_binary_ply_mixes_triangles_and_quads(endianness, byte_order):
    records = [
        *(struct.pack(f"{byte_order}3fB", *vertex, 9) for vertex in POLYGON_VERTICES),
        *(struct.pack(f"{byte_order}B{len(face)}i", len(face), *face) for face in POLYGONS),
    ]
    file_bytes = create_ply_header(f"binary_{endianness}_endian") + b"".join(records)

    assert load_area(file_bytes, "ply") == pytest.approx(1.5)


def test_ascii_stl_loads():
    assert load_area(ASCII_STL, "stl") == pytest.approx(0.5)


@pytest.mark.parametrize("mesh_format", MeshFormat)
def test_zero_bytes_are_an_empty_file(mesh_format):
    assert get_rejection_reason(b"", mesh_format) == "empty_file"


@pytest.mark.parametrize("mesh_format", MeshFormat)
@pytest.mark.parametrize("file_bytes", [bytes(range(256)) * 4, b"<html>"], ids=["binary", "text"])
def test_other_content_is_a_corrupt_file(file_bytes, mesh_format):
    assert get_rejection_reason(file_bytes, mesh_format) == "corrupt_file"


@pytest.mark.parametrize("mesh_format", [MeshFormat.PLY, MeshFormat.STL, MeshFormat.GLB])
def test_truncated_file_is_corrupt(mesh_format):
    assert get_rejection_reason(encode_mesh(BOX, mesh_format)[:-20], mesh_format) == "corrupt_file"


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("# exported\no body\n", "empty_file"),
        (SQUARE_OBJ, "point_cloud"),
        (SQUARE_OBJ + "v nan 0 0\nf 1 2 5\n", "non_finite_coordinates"),
        (SQUARE_OBJ + "v 3.4e38 0 0\nf 1 2 5\n", "non_finite_coordinates"),
        (SQUARE_OBJ + "f 1 2 5\n", "corrupt_file"),
        (SQUARE_OBJ + "f 0 1 2\n", "corrupt_file"),
        (SQUARE_OBJ + "f 1 2", "corrupt_file"),
    ],
)
def test_unusable_obj_is_refused(text, expected_reason):
    assert get_rejection_reason(text.encode(), "obj") == expected_reason


@pytest.mark.parametrize(
    ("vertex_count", "face_count", "expected_reason"),
    [
        (0, 0, "empty_file"),
        (5, 0, "point_cloud"),
        (5, 3, "corrupt_file"),
        (4_000_000_000, 2, "corrupt_file"),
        (5, 2_000_001, "too_many_triangles"),
    ],
)
def test_ply_header_counts_are_checked(vertex_count, face_count, expected_reason):
    file_bytes = create_ply_header("ascii", vertex_count, face_count) + ASCII_PLY_BODY

    assert get_rejection_reason(file_bytes, "ply") == expected_reason


def test_triangle_limit_counts_each_quad_twice():
    header = create_ply_header("binary_little_endian", 4, 1_000_001)
    file_bytes = header + bytes(4 * 13) + struct.pack("<B4i", 4, 0, 1, 2, 3) * 1_000_001

    assert get_rejection_reason(file_bytes, "ply") == "too_many_triangles"


def test_file_over_100_megabytes_is_too_large():
    assert get_rejection_reason(bytes(100_000_001), "stl") == "file_too_large"


@pytest.mark.parametrize("mesh_format", MeshFormat)
@settings(max_examples=60, derandomize=True, deadline=None, database=None)
@given(position=st.integers(0, 2000), replacement=st.binary(min_size=1, max_size=4))
def test_damaged_file_is_refused_or_has_valid_faces(mesh_format, position, replacement):
    file_bytes = bytearray(encode_mesh(BOX, mesh_format))
    position %= len(file_bytes)
    file_bytes[position : position + len(replacement)] = replacement

    try:
        area = load_area(bytes(file_bytes), mesh_format)
    except MeshRejectedError:
        return
    assert area >= 0
