"""Writes a generated body to standard output as a binary PLY file, for trying an import."""

import sys

import click

from statura.bodies.capture import create_capture_file
from statura.bodies.generator import BodyShape
from statura.bodies.shape_model import BodySex


@click.command(help=__doc__)
@click.option("--sex", type=click.Choice(["female", "male"]), required=True)
@click.option("--height-cm", type=float, required=True)
@click.option("--weight-kg", type=float, required=True)
def print_capture_file(sex: BodySex, height_cm: float, weight_kg: float) -> None:
    shape = BodyShape(sex=sex, height_cm=height_cm, weight_kg=weight_kg)
    sys.stdout.buffer.write(create_capture_file(shape, seed=0))


if __name__ == "__main__":
    print_capture_file()
