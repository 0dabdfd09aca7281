"""Separate the body from stray fragments and from scenery that is not joined to it."""

import numpy as np
from scipy.spatial import KDTree

from statura.processing.arrays import FloatArray
from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.geometry.topology import label_components, list_half_edges
from statura.processing.mesh import Mesh

# A face is oblique if every component of its unit normal exceeds this. Floors, walls and platforms
# have almost no oblique faces, whichever coordinate axis is up; a body has about a quarter.
OBLIQUE_NORMAL_COMPONENT = 0.2
MINIMUM_OBLIQUE_AREA_RATIO = 0.03
# A further component is part of the body if it is this large, relative to the main component, and
# this close to the body, relative to the main component's length.
MINIMUM_PART_AREA_RATIO = 0.02
MAXIMUM_PART_DISTANCE_RATIO = 0.015
MAXIMUM_PART_COUNT = 64
DISTANCE_SAMPLE_COUNT = 20_000


def split_fragments(mesh: Mesh) -> tuple[Mesh, Mesh]:
    """Return the components that make up the body, and the others, in any unit and orientation."""
    vertex_labels = label_components(len(mesh.vertices), *list_half_edges(mesh))
    face_labels = vertex_labels[mesh.faces[:, 0]]
    x, y, z = np.abs(mesh.area_vectors).T
    is_oblique = np.minimum(np.minimum(x, y), z) > OBLIQUE_NORMAL_COMPONENT * mesh.face_areas
    areas = np.bincount(face_labels, mesh.face_areas)
    oblique_areas = np.bincount(face_labels, mesh.face_areas * is_oblique)
    if not oblique_areas.any():
        raise MeshRejectedError(RejectionReason.NOT_A_BODY, "mesh has no curved surface")

    main_label = int(oblique_areas.argmax())
    is_candidate = oblique_areas > np.maximum(
        MINIMUM_OBLIQUE_AREA_RATIO * areas, MINIMUM_PART_AREA_RATIO * oblique_areas[main_label]
    )
    is_candidate[main_label] = True
    components = {
        int(label): mesh.vertices[vertex_labels == label]
        for label in np.argsort(-oblique_areas)[:MAXIMUM_PART_COUNT]
        if is_candidate[label]
    }
    is_body = np.isin(face_labels, find_touching_labels(components, main_label))
    return mesh.select_faces(is_body), mesh.select_faces(~is_body)


def find_touching_labels(components: dict[int, FloatArray], main_label: int) -> list[int]:
    """Return main_label and the labels of the components that touch it, directly or in a chain."""
    if len(components) == 1:
        return [main_label]
    maximum_distance = MAXIMUM_PART_DISTANCE_RATIO * np.ptp(components[main_label], axis=0).max()
    trees = {
        label: KDTree(points[:: 1 + len(points) // DISTANCE_SAMPLE_COUNT])
        for label, points in components.items()
    }
    touching_labels = [main_label]
    pending_labels = [main_label]
    while pending_labels:
        current_tree = trees[pending_labels.pop()]
        neighbor_labels = [
            label
            for label, tree in trees.items()
            if label not in touching_labels
            and tree.count_neighbors(current_tree, maximum_distance) > 0
        ]
        touching_labels += neighbor_labels
        pending_labels += neighbor_labels
    return touching_labels
