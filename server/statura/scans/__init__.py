"""Scans, from capture or import to stored metrics."""
