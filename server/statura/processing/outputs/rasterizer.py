"""An orthographic scanline rasterizer with a depth buffer."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from statura.processing.arrays import FloatArray, IntArray, expand_ranges

MINIMUM_TRIANGLE_AREA_PX2 = 1e-6
PIXEL_CENTER_OFFSET = 0.5


@dataclass(frozen=True)
class Fragments:
    """The visible pixels of a mesh. Each array but depth_buffer has one column per fragment."""

    pixel_indices: IntArray
    vertex_indices: IntArray
    vertex_weights: NDArray[np.float32]
    depth_buffer: NDArray[np.float32]

    def interpolate_attribute(self, vertex_values: FloatArray) -> NDArray[np.float32]:
        """Return the scalar attribute vertex_values at each fragment."""
        corner_values = vertex_values.astype(np.float32).take(self.vertex_indices)
        values: NDArray[np.float32] = np.einsum("ij,ij->j", corner_values, self.vertex_weights)
        return values


def rasterize_triangles(
    screen_points: FloatArray, faces: IntArray, width_px: int, height_px: int
) -> Fragments:
    """Rasterize the front faces. screen_points are pixels: x right, y down, z toward the camera."""
    faces = _select_front_faces(screen_points, faces)
    faces = np.take_along_axis(faces, screen_points[:, 1].take(faces).argsort(axis=1), axis=1)
    corner_x, corner_y, corner_z = screen_points.T.take(faces.T, axis=1)
    span_faces, span_rows, first_columns, span_lengths = _compute_spans(
        corner_x, corner_y, width_px, height_px
    )

    # Barycentric weights and depth are linear in x, so each span needs a start value and a step.
    weight_steps, row_steps = _compute_weight_gradients(corner_x, corner_y).take(span_faces, axis=2)
    start_weights = weight_steps * (
        first_columns + PIXEL_CENTER_OFFSET - corner_x[0].take(span_faces)
    )
    start_weights += row_steps * (span_rows + PIXEL_CENTER_OFFSET - corner_y[0].take(span_faces))
    start_weights[0] += 1
    corner_depths = corner_z.take(span_faces, axis=1)
    start_depths = (start_weights * corner_depths).sum(axis=0)
    depth_steps = (weight_steps * corner_depths).sum(axis=0)

    spans, offsets = expand_ranges(np.zeros_like(span_lengths), span_lengths)
    pixel_indices = (span_rows * width_px + first_columns)[spans] + offsets
    depths = _evaluate_spans(start_depths, depth_steps, spans, offsets)
    depth_buffer = np.full(width_px * height_px, -np.inf, dtype=np.float32)
    np.maximum.at(depth_buffer, pixel_indices, depths)

    is_visible = depths == depth_buffer[pixel_indices]
    spans, offsets = spans[is_visible], offsets[is_visible]
    return Fragments(
        pixel_indices=pixel_indices[is_visible],
        vertex_indices=faces.T.take(span_faces, axis=1).take(spans, axis=1),
        vertex_weights=_evaluate_spans(start_weights, weight_steps, spans, offsets),
        depth_buffer=depth_buffer.reshape(height_px, width_px),
    )


def _select_front_faces(screen_points: FloatArray, faces: IntArray) -> IntArray:
    x, y = screen_points[:, 0][faces.T], screen_points[:, 1][faces.T]
    areas = ((x[2] - x[0]) * (y[1] - y[0]) - (x[1] - x[0]) * (y[2] - y[0])) / 2
    return faces.compress(areas > MINIMUM_TRIANGLE_AREA_PX2, axis=0)


def _compute_weight_gradients(corner_x: FloatArray, corner_y: FloatArray) -> FloatArray:
    """Return the x and y derivatives of each corner's barycentric weight, shape (2, 3, faces)."""
    next_corners, previous_corners = [1, 2, 0], [2, 0, 1]
    x_gradients = corner_y[next_corners] - corner_y[previous_corners]
    y_gradients = corner_x[previous_corners] - corner_x[next_corners]
    determinants: FloatArray = (corner_x * x_gradients).sum(axis=0)
    return np.stack([x_gradients, y_gradients]) / determinants


def _compute_spans(
    corner_x: FloatArray, corner_y: FloatArray, width_px: int, height_px: int
) -> tuple[IntArray, IntArray, IntArray, IntArray]:
    """Return the face index, row, first column and length of each horizontal run of pixels.

    corner_x and corner_y have shape (3, faces), with each face's corners sorted by y.
    """
    first_rows = _find_first_pixels(corner_y[0], height_px)
    end_rows = _find_first_pixels(corner_y[2], height_px)
    face_indices, rows = expand_ranges(first_rows, end_rows)

    row_centers = rows.astype(np.float64) + PIXEL_CENTER_OFFSET
    top, middle, bottom = np.stack([corner_x, corner_y], axis=1).take(face_indices, axis=2)
    is_upper_part = row_centers < middle[1]
    long_edge_x = _intersect_edges(top, bottom, row_centers)
    short_edge_x = _intersect_edges(
        np.where(is_upper_part, top, middle), np.where(is_upper_part, middle, bottom), row_centers
    )
    first_columns = _find_first_pixels(np.minimum(long_edge_x, short_edge_x), width_px)
    end_columns = _find_first_pixels(np.maximum(long_edge_x, short_edge_x), width_px)
    return face_indices, rows, first_columns, end_columns - first_columns


def _find_first_pixels(coordinates: FloatArray, pixel_count: int) -> IntArray:
    """Return the index of the first pixel whose center is at or after each of coordinates."""
    return np.ceil(coordinates - PIXEL_CENTER_OFFSET).clip(0, pixel_count).astype(np.int64)


def _intersect_edges(starts: FloatArray, ends: FloatArray, y: FloatArray) -> FloatArray:
    """Return x where each edge crosses y. starts and ends have shape (2, edges)."""
    (start_x, start_y), (end_x, end_y) = starts, ends
    x: FloatArray = start_x + (end_x - start_x) * (y - start_y) / (end_y - start_y)
    return x


def _evaluate_spans(
    start_values: FloatArray, steps: FloatArray, spans: IntArray, offsets: IntArray
) -> NDArray[np.float32]:
    values = steps.astype(np.float32).take(spans, axis=-1)
    values *= offsets.astype(np.float32)
    values += start_values.astype(np.float32).take(spans, axis=-1)
    return values
