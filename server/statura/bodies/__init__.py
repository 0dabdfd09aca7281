"""Synthetic bodies for the sample profiles, the scanner simulator, the app's figures and tests."""
