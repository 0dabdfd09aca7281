"""The per-scan data from which the app computes a change map. See docs/change-map.md."""
