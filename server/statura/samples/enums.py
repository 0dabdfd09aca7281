from enum import StrEnum, auto


class SampleGoal(StrEnum):
    LOSING_FAT = auto()
    BUILDING_MUSCLE = auto()
    GETTING_BACK_IN_SHAPE = auto()
