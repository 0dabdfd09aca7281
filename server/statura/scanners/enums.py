from enum import StrEnum, auto


class ScannerStatus(StrEnum):
    """`paired` means that no heartbeat has arrived yet. An unpaired scanner is a 404."""

    PAIRED = auto()
    ONLINE = auto()
    OFFLINE = auto()
