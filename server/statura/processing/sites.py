"""The twelve measurement sites, in the order that the API and the CSV list them."""

from enum import StrEnum


class Site(StrEnum):
    NECK = "neck"
    CHEST = "chest"
    WAIST = "waist"
    HIPS = "hips"
    LEFT_BICEP = "leftBicep"
    RIGHT_BICEP = "rightBicep"
    LEFT_FOREARM = "leftForearm"
    RIGHT_FOREARM = "rightForearm"
    LEFT_THIGH = "leftThigh"
    RIGHT_THIGH = "rightThigh"
    LEFT_CALF = "leftCalf"
    RIGHT_CALF = "rightCalf"
