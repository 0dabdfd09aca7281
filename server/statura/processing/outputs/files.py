"""Names and media types of a scan's output files."""

from enum import StrEnum


class OutputFile(StrEnum):
    MODEL = "model.glb"
    THUMBNAIL = "thumbnail.webp"
    FRONT = "front.webp"
    BACK = "back.webp"
    LEFT = "left.webp"
    RIGHT = "right.webp"
    CONTOURS = "contours.json"
    SURFACE = "surface.json"


MEDIA_TYPES: dict[OutputFile, str] = {
    OutputFile.MODEL: "model/gltf-binary",
    OutputFile.THUMBNAIL: "image/webp",
    OutputFile.FRONT: "image/webp",
    OutputFile.BACK: "image/webp",
    OutputFile.LEFT: "image/webp",
    OutputFile.RIGHT: "image/webp",
    OutputFile.CONTOURS: "application/json",
    OutputFile.SURFACE: "application/json",
}
