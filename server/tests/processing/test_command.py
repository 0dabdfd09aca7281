import json

import pytest
from click.testing import CliRunner

from benchmarks.variations import encode_mesh
from statura.processing.__main__ import measure_files
from statura.processing.loading import MeshFormat
from statura.processing.sites import Site
from tests.processing.generated_bodies import create_body_mesh


@pytest.fixture
def body_path(tmp_path):
    path = tmp_path / "BODY.PLY"
    path.write_bytes(encode_mesh(create_body_mesh(), MeshFormat.PLY))
    return path


def run_command(*arguments):
    result = CliRunner().invoke(measure_files, list(map(str, arguments)), catch_exceptions=False)
    return result.exit_code, [json.loads(line) for line in result.stdout.splitlines()]


def test_command_prints_every_site(body_path):
    exit_code, [line] = run_command(body_path)

    assert (exit_code, list(line["measurements"])) == (0, list(Site))


def test_height_defaults_to_the_body_height(body_path):
    _, [line] = run_command(body_path)

    assert line["heightCm"] == pytest.approx(170, abs=0.2)


def test_height_option_is_checked_against_the_mesh(body_path):
    result = run_command("--height-cm", 200, body_path)

    assert result == (1, [{"file": str(body_path), "error": "height_mismatch"}])


def test_unusable_files_do_not_stop_later_files(body_path, tmp_path):
    _, lines = run_command(tmp_path / "missing.ply", tmp_path / "body.fbx", body_path)

    assert [line.get("error") for line in lines] == ["unreadable_file", "corrupt_file", None]
