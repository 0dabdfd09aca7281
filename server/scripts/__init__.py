"""Generators of committed files. Run each from server/ with python -m scripts.NAME."""
