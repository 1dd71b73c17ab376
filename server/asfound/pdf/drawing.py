"""SVG path data for signatures and damage markers, and the size of photo frames."""

from collections.abc import Sequence
from itertools import pairwise

from asfound.pdf.document import DocumentPhoto, DocumentSignature, Point

SIGNATURE_WIDTH = 800
SIGNATURE_HEIGHT = 260
# Fraction of the photo's long edge. The app draws the same ring.
MARKER_RADIUS_RATIO = 0.06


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


def build_marker_path(photo: DocumentPhoto) -> str:
    """Return one ring per marker, each as two arcs, in the photo's pixel coordinates."""
    radius = MARKER_RADIUS_RATIO * max(photo.width, photo.height)
    arc = f"a{radius:.2f} {radius:.2f} 0 1 0"
    return "".join(
        f"M{marker.x * photo.width - radius:.1f} {marker.y * photo.height:.1f}"
        f"{arc} {2 * radius:.2f} 0{arc} {-2 * radius:.2f} 0Z"
        for marker in photo.damage_markers
    )


def get_frame_height(photos: Sequence[DocumentPhoto], frame_width: float) -> float:
    """Return the height of a row's frames: that of its tallest photo, at most a square."""
    return round(frame_width * min(1, max(photo.height / photo.width for photo in photos)), 2)


def _build_stroke_path(points: list[Point]) -> str:
    """Quadratic curves through the segments' midpoints, as the signature pad draws them."""
    curves = "".join(
        f"Q{control.x:.1f} {control.y:.1f} "
        f"{(control.x + following.x) / 2:.1f} {(control.y + following.y) / 2:.1f}"
        for control, following in pairwise(points[1:])
    )
    return f"M{points[0].x:.1f} {points[0].y:.1f}{curves}L{points[-1].x:.1f} {points[-1].y:.1f}"
