"""The position of each measurement site, and its contour on a body."""

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.geometry.sections import Contour
from statura.processing.measuring.neck import find_neck_contour
from statura.processing.measuring.segments import Segment, SegmentName
from statura.processing.mesh import Mesh
from statura.processing.sites import Site

# A site is the largest contour in a (first, last) range of fractions of the body's height.
SEARCH_STEP_H = 0.005
ILIAC_CREST_LEVEL_H = 0.607
BICEP_DISTANCE_H = 0.095

# Ranges of the level at which the plane meets the segment's axis.
SITE_LEVELS_H = {
    Site.CHEST: (SegmentName.TRUNK, (0.70, 0.73)),
    Site.WAIST: (SegmentName.TRUNK, (0.625, 0.625)),
    Site.HIPS: (SegmentName.TRUNK, (0.48, 0.53)),
    Site.LEFT_THIGH: (SegmentName.LEFT_THIGH, (0.43, 0.43)),
    Site.RIGHT_THIGH: (SegmentName.RIGHT_THIGH, (0.43, 0.43)),
    Site.LEFT_CALF: (SegmentName.LEFT_LOWER_LEG, (0.15, 0.23)),
    Site.RIGHT_CALF: (SegmentName.RIGHT_LOWER_LEG, (0.15, 0.23)),
}

# Ranges of the distance along the arm.
SITE_DISTANCES_H = {
    Site.LEFT_BICEP: (SegmentName.LEFT_UPPER_ARM, (BICEP_DISTANCE_H, BICEP_DISTANCE_H)),
    Site.RIGHT_BICEP: (SegmentName.RIGHT_UPPER_ARM, (BICEP_DISTANCE_H, BICEP_DISTANCE_H)),
    Site.LEFT_FOREARM: (SegmentName.LEFT_FOREARM, (0.18, 0.23)),
    Site.RIGHT_FOREARM: (SegmentName.RIGHT_FOREARM, (0.18, 0.23)),
}


def find_site_contours(
    body: Mesh, segments: dict[SegmentName, Segment], height_m: float
) -> dict[Site, Contour]:
    """Return the contour of every site, in the order of Site."""
    contours = {Site.NECK: find_neck_contour(body, height_m)}
    for site, (name, range_h) in SITE_LEVELS_H.items():
        levels = sample_range(range_h, height_m)
        distances = np.array([segments[name].axis.get_distance_at_level(level) for level in levels])
        contours[site] = find_largest_contour(segments[name], distances)
    for site, (name, range_h) in SITE_DISTANCES_H.items():
        contours[site] = find_largest_contour(segments[name], sample_range(range_h, height_m))
    return {site: contours[site] for site in Site}


def find_iliac_crest_contour(segments: dict[SegmentName, Segment], height_m: float) -> Contour:
    levels = np.array([ILIAC_CREST_LEVEL_H * height_m])
    return segments[SegmentName.TRUNK].compute_contours(levels)[0]


def sample_range(range_h: tuple[float, float], height_m: float) -> FloatArray:
    first, last = range_h
    return np.linspace(first, last, 1 + round((last - first) / SEARCH_STEP_H)) * height_m


def find_largest_contour(segment: Segment, distances: FloatArray) -> Contour:
    return max(segment.compute_contours(distances), key=lambda contour: contour.circumference)
