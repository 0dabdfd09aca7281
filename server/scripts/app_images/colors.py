"""The app's brand colors."""

ACCENT_COLOR = "#a3e635"
SCREEN_COLOR = "#0a0a0a"
