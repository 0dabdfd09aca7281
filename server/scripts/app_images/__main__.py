"""Write assets/images/ and assets/figures/."""

from pathlib import Path

from scripts.app_images.figures import write_figures
from scripts.app_images.icons import write_icons

ASSETS_DIRECTORY = Path(__file__).resolve().parents[3] / "assets"

write_icons(ASSETS_DIRECTORY / "images")
write_figures(ASSETS_DIRECTORY / "figures")
