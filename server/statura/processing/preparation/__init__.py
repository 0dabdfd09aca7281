"""From the triangles of a file to one clean body in the standard frame."""
