"""Draws the app's icons and figures."""
