import json
from io import BytesIO

import numpy as np
import pytest
import trimesh
from PIL import Image

from statura.bodies.generator import BodyShape, Pose, generate_body
from statura.processing.measuring.measure import measure_body
from statura.processing.mesh import Mesh
from statura.processing.outputs.build import build_output_files
from statura.processing.outputs.files import MEDIA_TYPES, OutputFile
from statura.processing.sites import Site

VIEW_FILES = [OutputFile.FRONT, OutputFile.BACK, OutputFile.LEFT, OutputFile.RIGHT]


@pytest.fixture(scope="module")
def measured_body():
    shape = BodyShape(sex="male", height_cm=180, weight_kg=80)
    body = generate_body(shape, Pose(left_arm_angle_degrees=34, right_arm_angle_degrees=22))
    return measure_body(Mesh(body.vertices, body.faces), height_cm=180)


@pytest.fixture(scope="module")
def output_files(measured_body):
    return build_output_files(measured_body)


def decode_alpha(webp_bytes):
    return np.asarray(Image.open(BytesIO(webp_bytes)).getchannel("A"))


def test_every_output_file_is_built(output_files):
    assert set(output_files) == set(OutputFile)


def test_every_output_file_has_a_media_type():
    assert set(MEDIA_TYPES) == set(OutputFile)


def test_model_is_at_most_400_kilobytes(output_files):
    assert len(output_files[OutputFile.MODEL]) <= 400_000


def test_model_keeps_the_height_and_volume(output_files):
    model = trimesh.load_mesh(BytesIO(output_files[OutputFile.MODEL]), "glb")

    assert (model.extents[1], model.volume) == pytest.approx((1.8, 0.08), rel=0.01)


@pytest.mark.parametrize(
    ("output_file", "expected_size_px"),
    [(OutputFile.FRONT, (720, 1080)), (OutputFile.THUMBNAIL, (192, 288))],
)
def test_image_has_its_fixed_size(output_files, output_file, expected_size_px):
    assert Image.open(BytesIO(output_files[output_file])).size == expected_size_px


@pytest.mark.parametrize("output_file", VIEW_FILES)
def test_view_has_500_pixels_per_meter_and_the_floor_at_row_1060(output_files, output_file):
    rows, _ = np.nonzero(decode_alpha(output_files[output_file]) > 127)

    assert (rows.min(), rows.max() + 1) == pytest.approx((160, 1060), abs=1)


@pytest.mark.parametrize(
    ("output_file", "expected_sign"), [(OutputFile.FRONT, 1), (OutputFile.BACK, -1)]
)
def test_wider_left_arm_is_not_mirrored(output_files, output_file, expected_sign):
    rows, columns = np.nonzero(decode_alpha(output_files[output_file]) > 127)

    arm_span_center = (columns.min() + columns.max()) / 2
    head_center = columns[rows < 220].mean()

    assert np.sign(arm_span_center - head_center) == expected_sign


@pytest.mark.parametrize(
    ("output_file", "expected_sign"), [(OutputFile.LEFT, -1), (OutputFile.RIGHT, 1)]
)
def test_toes_point_toward_the_named_side(output_files, output_file, expected_sign):
    is_body = decode_alpha(output_files[output_file]) > 127

    sole_center, ankle_center = (np.flatnonzero(is_body[row]).mean() for row in (1052, 1000))

    assert np.sign(sole_center - ankle_center) == expected_sign


def test_contour_file_has_its_format_version(output_files):
    assert json.loads(output_files[OutputFile.CONTOURS])["formatVersion"] == 1


def test_contour_file_lists_the_sites_in_order(output_files):
    document = json.loads(output_files[OutputFile.CONTOURS])

    assert [contour["site"] for contour in document["contours"]] == list(Site)


def test_contour_perimeters_equal_the_circumferences(output_files, measured_body):
    perimeters_cm = {}
    for contour in json.loads(output_files[OutputFile.CONTOURS])["contours"]:
        edges_m = np.roll(contour["points"], 1, axis=0) - contour["points"]
        perimeters_cm[contour["site"]] = 100 * np.linalg.norm(edges_m, axis=1).sum()

    assert perimeters_cm == pytest.approx(measured_body.circumferences_cm, abs=0.05)
