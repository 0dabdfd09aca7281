"""One reader for each file format. A reader raises ValueError for a malformed file."""
