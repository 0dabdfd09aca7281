"""Read a file with trimesh and flatten its scene graph."""

from io import BytesIO
from typing import Literal

import numpy as np
import trimesh

from statura.processing.mesh import Mesh, concatenate_meshes


def read_scene(file_bytes: bytes, file_type: Literal["stl", "glb"]) -> Mesh:
    """Return every mesh and point cloud instance, in the scene's frame.

    The stream has no path, so trimesh has no resolver with which to open a referenced file or URL.
    """
    try:
        scene = trimesh.load_scene(
            BytesIO(file_bytes), file_type=file_type, process=False, skip_materials=True
        )
        instances = [scene.graph[node] for node in scene.graph.nodes_geometry]
    except MemoryError:
        raise
    except Exception as error:
        # trimesh reports malformed input with many exception types, including AssertionError.
        raise ValueError(f"trimesh raised {error!r}") from error

    no_faces = np.empty((0, 3), dtype=np.int64)
    meshes = [Mesh(np.empty((0, 3)), no_faces)]
    for transform, name in instances:
        geometry = scene.geometry.get(name)
        if isinstance(geometry, trimesh.Trimesh | trimesh.PointCloud):
            faces = geometry.faces if isinstance(geometry, trimesh.Trimesh) else no_faces
            vertices = np.asarray(geometry.vertices) @ transform[:3, :3].T + transform[:3, 3]
            meshes.append(Mesh(vertices, np.asarray(faces)))
    return concatenate_meshes(meshes)
