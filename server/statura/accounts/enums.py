from enum import StrEnum


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"
