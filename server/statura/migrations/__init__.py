"""Alembic migrations. They are in the package so that the installed wheel can run them."""
