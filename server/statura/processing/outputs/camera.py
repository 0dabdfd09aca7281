"""An orthographic camera that orbits the body's vertical axis."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial.transform import Rotation

from statura.processing.arrays import FloatArray


@dataclass(frozen=True, kw_only=True)
class Camera:
    """Yaw 0 shows the front and yaw 90 the person's left side. A positive pitch looks down.

    The origin projects to the horizontal center, floor_margin_m above the bottom edge.
    """

    width_px: int
    height_px: int
    frame_height_m: float
    floor_margin_m: float
    yaw_degrees: float = 0.0
    pitch_degrees: float = 0.0

    @property
    def pixels_per_meter(self) -> float:
        return self.height_px / self.frame_height_m

    def rotate_vectors(self, vectors: FloatArray) -> FloatArray:
        """Return vectors in view space: x right, y up, z toward the camera."""
        angles_degrees = [-self.yaw_degrees, self.pitch_degrees]
        return vectors @ Rotation.from_euler("yx", angles_degrees, degrees=True).as_matrix().T

    def project_points(self, points: FloatArray) -> FloatArray:
        """Return points in pixels: x right, y down, z toward the camera."""
        floor_row = self.height_px - self.floor_margin_m * self.pixels_per_meter
        offsets_px = self.rotate_vectors(points) * [1, -1, 1] * self.pixels_per_meter
        return np.add(offsets_px, [self.width_px / 2, floor_row, 0])
