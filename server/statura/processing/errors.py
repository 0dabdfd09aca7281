"""Reasons for which processing refuses a mesh."""

from enum import StrEnum


class RejectionReason(StrEnum):
    CORRUPT_FILE = "corrupt_file"
    EMPTY_FILE = "empty_file"
    POINT_CLOUD = "point_cloud"
    NON_FINITE_COORDINATES = "non_finite_coordinates"
    NOT_A_BODY = "not_a_body"
    INCOMPLETE_BODY = "incomplete_body"
    UNSUPPORTED_POSE = "unsupported_pose"
    HEIGHT_MISMATCH = "height_mismatch"
    FILE_TOO_LARGE = "file_too_large"
    TOO_MANY_TRIANGLES = "too_many_triangles"


class MeshRejectedError(Exception):
    """The input cannot be measured; processing it again gives the same result."""

    def __init__(self, reason: RejectionReason, detail: str) -> None:
        super().__init__(reason, detail)
        self.reason = reason
        self.detail = detail

    def __str__(self) -> str:
        return f"{self.reason}: {self.detail}"
