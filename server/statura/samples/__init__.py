"""The public, read-only sample profiles."""
