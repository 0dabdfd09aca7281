"""Measure a mesh of any origin."""

from dataclasses import dataclass

from statura.processing.geometry.sections import Contour
from statura.processing.measuring.arm_contact import check_arm_contact
from statura.processing.measuring.contours import find_iliac_crest_contour, find_site_contours
from statura.processing.measuring.height import estimate_height
from statura.processing.measuring.segments import Segment, SegmentName, split_segments
from statura.processing.mesh import Mesh
from statura.processing.preparation.prepare import prepare_body
from statura.processing.sites import Site

CENTIMETERS_PER_METER = 100


@dataclass(frozen=True)
class MeasuredBody:
    mesh: Mesh
    """The cleaned body in the standard frame."""
    height_m: float
    """The height that positions the sites."""
    segments: dict[SegmentName, Segment]
    contours: dict[Site, Contour]
    iliac_crest_cm: float

    @property
    def circumferences_cm(self) -> dict[Site, float]:
        return {
            site: contour.circumference * CENTIMETERS_PER_METER
            for site, contour in self.contours.items()
        }


def measure_body(mesh: Mesh, height_cm: float | None) -> MeasuredBody:
    """Measure every site, or raise MeshRejectedError. height_cm defaults to an estimate."""
    profile_height_m = None if height_cm is None else height_cm / CENTIMETERS_PER_METER
    body = prepare_body(mesh, profile_height_m)
    height_m = profile_height_m or estimate_height(body)
    segments = split_segments(body, height_m)
    contours = find_site_contours(body, segments, height_m)
    # Too tall a profile would move the check up to the armpit, which is always merged.
    check_arm_contact(segments, min(height_m, body.height))
    iliac_crest = find_iliac_crest_contour(segments, height_m)
    return MeasuredBody(
        mesh=body,
        height_m=height_m,
        segments=segments,
        contours=contours,
        iliac_crest_cm=iliac_crest.circumference * CENTIMETERS_PER_METER,
    )
