"""Object storage for meshes and output files."""
