"""The indexed triangle mesh that every stage takes and returns."""

from dataclasses import dataclass

from statura.processing.arrays import FloatArray, IntArray


@dataclass(frozen=True)
class Mesh:
    vertices: FloatArray
    faces: IntArray
