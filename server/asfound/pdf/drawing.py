"""SVG path data for signatures and damage markers, and the size of photo frames."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise

from asfound.pdf.document import DocumentPhoto, DocumentSignature, Point

SIGNATURE_WIDTH = 800
SIGNATURE_HEIGHT = 260
# A ring's radius is 6% of the photo's long edge, as in the app.
OVERLAY_LONG_EDGE = 1000
RING_RADIUS = 60
# A circle of RING_RADIUS from its rightmost point. WeasyPrint draws cubics faster than arcs.
RING_CURVES = "c0 33 -27 60 -60 60s-60 -27 -60 -60s27 -60 60 -60s60 27 60 60z"


@dataclass(frozen=True, kw_only=True)
class MarkerOverlay:
    width: float
    height: float
    path: str


def build_signature_path(signature: DocumentSignature) -> str:
    """Center the strokes' bounding box in SIGNATURE_WIDTH x SIGNATURE_HEIGHT, aspect ratio kept."""
    xs = [point.x for stroke in signature.strokes for point in stroke]
    ys = [point.y for stroke in signature.strokes for point in stroke]
    center = Point((min(xs) + max(xs)) / 2, (min(ys) + max(ys)) / 2)
    # The lower bounds keep a small mark from being enlarged to the whole box.
    scale = min(
        SIGNATURE_WIDTH / max(max(xs) - min(xs), signature.width),
        SIGNATURE_HEIGHT / max(max(ys) - min(ys), signature.height / 10),
    )

    def transform_point(point: Point) -> Point:
        return Point(
            (point.x - center.x) * scale + SIGNATURE_WIDTH / 2,
            (point.y - center.y) * scale + SIGNATURE_HEIGHT / 2,
        )

    return "".join(
        _build_stroke_path([transform_point(point) for point in stroke])
        for stroke in signature.strokes
        if stroke
    )


def build_marker_overlay(photo: DocumentPhoto) -> MarkerOverlay:
    scale = OVERLAY_LONG_EDGE / max(photo.width, photo.height)
    width, height = photo.width * scale, photo.height * scale
    path = "".join(
        f"M{marker.x * width + RING_RADIUS:.0f} {marker.y * height:.0f}{RING_CURVES}"
        for marker in photo.damage_markers
    )
    return MarkerOverlay(width=width, height=height, path=path)


def get_frame_ratio(photos: Iterable[DocumentPhoto]) -> float:
    """Return height over width of a row's frames: that of its tallest photo, at most a square."""
    return min(1, max(photo.height / photo.width for photo in photos))


def _build_stroke_path(points: list[Point]) -> str:
    """Quadratic curves through the segments' midpoints, as the signature pad draws them."""
    curves = "".join(
        f"Q{control.x:.1f} {control.y:.1f} "
        f"{(control.x + following.x) / 2:.1f} {(control.y + following.y) / 2:.1f}"
        for control, following in pairwise(points[1:])
    )
    return f"M{points[0].x:.1f} {points[0].y:.1f}{curves}L{points[-1].x:.1f} {points[-1].y:.1f}"
