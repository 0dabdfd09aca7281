"""Pure functions from a mesh file to circumferences, a display model and images."""
