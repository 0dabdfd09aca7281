"""From the bytes of a mesh file to circumferences and output files."""

from dataclasses import dataclass

from statura.processing.loading import MeshFormat, load_mesh
from statura.processing.measuring.measure import measure_body
from statura.processing.outputs.build import build_output_files
from statura.processing.outputs.files import OutputFile
from statura.processing.sites import Site


@dataclass(frozen=True)
class ProcessedMesh:
    circumferences_cm: dict[Site, float]
    iliac_crest_cm: float
    files: dict[OutputFile, bytes]


def process_mesh(mesh_bytes: bytes, mesh_format: MeshFormat, height_cm: float) -> ProcessedMesh:
    """Measure and render the body, or raise MeshRejectedError. Values are not rounded."""
    body = measure_body(load_mesh(mesh_bytes, mesh_format), height_cm)
    return ProcessedMesh(
        circumferences_cm=body.circumferences_cm,
        iliac_crest_cm=body.iliac_crest_cm,
        files=build_output_files(body),
    )
