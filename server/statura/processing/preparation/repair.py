"""Make a surface consistently wound and closed."""

import numpy as np

from statura.processing.arrays import BoolArray
from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.geometry.topology import (
    group_half_edges,
    label_components,
    list_half_edges,
)
from statura.processing.mesh import Mesh

# Root mean square distance of a hole's boundary from its center. A larger hole is missing anatomy.
MAXIMUM_HOLE_RADIUS_M = 0.2
# A longer boundary is a network of holes, as in a file that has lost many of its faces.
MAXIMUM_HOLE_PERIMETER_M = 20


def wind_outward(mesh: Mesh) -> Mesh:
    """Make neighboring faces agree in winding, with normals that point out of the body."""
    first_half_edges, second_half_edges = group_half_edges(mesh, face_count=2).T
    starts, _ = list_half_edges(mesh)
    is_inconsistent = starts[first_half_edges] == starts[second_half_edges]
    # Node 2i is face i and node 2i + 1 is face i reversed. Linking the nodes that agree splits each
    # surface into two components, one for each of its consistent windings.
    first_nodes = 2 * (first_half_edges // 3)
    second_nodes = 2 * (second_half_edges // 3) + is_inconsistent
    labels = label_components(
        2 * len(mesh.faces),
        np.concatenate([first_nodes, first_nodes ^ 1]),
        np.concatenate([second_nodes, second_nodes ^ 1]),
    )
    offsets = mesh.face_centers - mesh.face_centers.mean(axis=0)
    face_volumes = np.einsum("ij,ij->i", offsets, mesh.area_vectors) / 3
    volumes = np.bincount(labels, np.column_stack([face_volumes, -face_volumes]).ravel())
    return reverse_faces(mesh, volumes[labels[::2]] < 0)


def reverse_faces(mesh: Mesh, is_reversed: BoolArray) -> Mesh:
    return Mesh(mesh.vertices, np.where(is_reversed[:, None], mesh.faces[:, ::-1], mesh.faces))


def fill_holes(mesh: Mesh) -> Mesh:
    """Close each hole up to MAXIMUM_HOLE_RADIUS_M with a triangle fan about its center."""
    boundary = group_half_edges(mesh, face_count=1).ravel()
    starts, ends = (vertex_indices[boundary] for vertex_indices in list_half_edges(mesh))
    labels = label_components(len(mesh.vertices), starts, ends)[starts]
    _, holes, edge_counts = np.unique(labels, return_inverse=True, return_counts=True)
    points = mesh.vertices[starts]
    centers = np.column_stack([np.bincount(holes, values) / edge_counts for values in points.T])
    squared_distances = ((points - centers[holes]) ** 2).sum(axis=1)
    radii = np.sqrt(np.bincount(holes, squared_distances) / edge_counts)
    perimeters = np.bincount(holes, np.linalg.norm(mesh.vertices[ends] - points, axis=1))
    if perimeters.max(initial=0) > MAXIMUM_HOLE_PERIMETER_M:
        raise MeshRejectedError(
            RejectionReason.INCOMPLETE_BODY,
            f"a hole has a perimeter of {perimeters.max():.0f} m; "
            f"maximum is {MAXIMUM_HOLE_PERIMETER_M} m",
        )
    fans = np.column_stack([ends, starts, len(mesh.vertices) + holes])
    is_kept = np.append(np.ones(len(mesh.faces), dtype=bool), radii[holes] <= MAXIMUM_HOLE_RADIUS_M)
    closed_mesh = Mesh(np.vstack([mesh.vertices, centers]), np.vstack([mesh.faces, fans]))
    return closed_mesh.select_faces(is_kept)
