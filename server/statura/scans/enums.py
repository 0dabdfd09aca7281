from enum import StrEnum, auto


class ScanState(StrEnum):
    CAPTURING = auto()
    UPLOADING = auto()
    PROCESSING = auto()
    READY = auto()
    FAILED = auto()


class CapturePhase(StrEnum):
    COUNTDOWN = auto()
    WEIGHING = auto()
    ROTATING = auto()
    UPLOADING = auto()


class FailureReason(StrEnum):
    # The scanner.
    SCANNER_OFFLINE = auto()
    SCANNER_UNPAIRED = auto()
    UNSTABLE_WEIGHT = auto()
    CAPTURE_FAILED = auto()

    # The server.
    TIMED_OUT = auto()
    PROCESSING_ERROR = auto()

    # The mesh: the values of statura.processing.errors.RejectionReason.
    CORRUPT_FILE = auto()
    EMPTY_FILE = auto()
    POINT_CLOUD = auto()
    NON_FINITE_COORDINATES = auto()
    NOT_A_BODY = auto()
    INCOMPLETE_BODY = auto()
    UNSUPPORTED_POSE = auto()
    HEIGHT_MISMATCH = auto()
    FILE_TOO_LARGE = auto()
    TOO_MANY_TRIANGLES = auto()
