"""From a body in the standard frame to its parts, axes and contours."""
