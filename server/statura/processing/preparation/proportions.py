"""The dimensions of a mesh's horizontal sections. The suffix _H marks a fraction of its height."""

from dataclasses import dataclass

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.geometry.axis import VERTICAL_AXIS
from statura.processing.geometry.depth_map import compute_depth_map, find_gaps
from statura.processing.geometry.sections import compute_sections
from statura.processing.mesh import Mesh

ROW_COUNT = 100
ROW_LEVELS_H = (np.arange(ROW_COUNT) + 0.5) / ROW_COUNT
COLUMN_STEP_H = 0.0025
COLUMNS_H = np.arange(-0.75, 0.75, COLUMN_STEP_H)


@dataclass(frozen=True)
class Proportions:
    """One row for each percent of the height, from the floor up, in fractions of the height."""

    widths: FloatArray
    """Covered length along X, without gaps."""
    gap_widths: FloatArray
    depths: FloatArray
    """Greatest thickness along Z."""
    z_extents: FloatArray
    centers: FloatArray
    """(x, z) of the rows that are not empty."""

    @property
    def sizes(self) -> FloatArray:
        return self.widths * self.depths


def compute_proportions(mesh: Mesh) -> Proportions:
    """Return the proportions of a mesh that stands on y = 0, around x = 0."""
    unit_mesh = Mesh(mesh.vertices / mesh.height, mesh.faces)
    sections = compute_sections(unit_mesh, VERTICAL_AXIS, ROW_LEVELS_H)
    depth_map = compute_depth_map(sections, COLUMNS_H)
    centers = [
        (section.points.min(axis=0) + section.points.max(axis=0)) / 2
        for section in sections
        if len(section.edges) > 0
    ]
    return Proportions(
        widths=depth_map.is_covered.sum(axis=1) * COLUMN_STEP_H,
        gap_widths=find_gaps(depth_map.is_covered).sum(axis=1) * COLUMN_STEP_H,
        depths=depth_map.thickness.max(axis=1),
        z_extents=np.maximum(depth_map.front.max(axis=1) - depth_map.back.min(axis=1), 0),
        centers=np.array(centers),
    )
