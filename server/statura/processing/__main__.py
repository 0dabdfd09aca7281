"""Measure mesh files without a database: python -m statura.processing FILE..."""

import json
import sys
from pathlib import Path

import click

from statura.processing.errors import MeshRejectedError
from statura.processing.loading import load_mesh_file
from statura.processing.measuring.measure import CENTIMETERS_PER_METER, measure_body

UNREADABLE_FILE_ERROR = "unreadable_file"


@click.command()
@click.option(
    "--height-cm",
    type=click.FloatRange(50, 300),
    help="The person's height, which positions the sites. Default: estimated from each mesh.",
)
@click.argument("files", nargs=-1, required=True)
def measure_files(height_cm: float | None, files: tuple[str, ...]) -> None:
    """Print one JSON line of circumferences in cm for each PLY, OBJ, STL or GLB file.

    The exit status is 1 if any file is refused.
    """
    has_error = False
    for file in files:
        result = measure_file(Path(file), height_cm)
        has_error |= "error" in result
        click.echo(json.dumps({"file": file, **result}))
    sys.exit(1 if has_error else 0)


def measure_file(path: Path, height_cm: float | None) -> dict[str, object]:
    """Return the fields of the file's JSON line. The details of an error go to standard error."""
    try:
        body = measure_body(load_mesh_file(path), height_cm)
    except MeshRejectedError as error:
        click.echo(f"{path}: {error.detail}", err=True)
        return {"error": error.reason}
    except OSError as error:
        click.echo(f"{path}: {error.strerror}", err=True)
        return {"error": UNREADABLE_FILE_ERROR}
    return {
        "heightCm": round(body.height_m * CENTIMETERS_PER_METER, 1),
        "measurements": {site: round(value, 1) for site, value in body.circumferences_cm.items()},
    }


if __name__ == "__main__":
    measure_files()
