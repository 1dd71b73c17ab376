"""Draws a cursive-looking signature from a name."""

from asfound.pdf.document import DocumentSignature, Point

# Control points as (x, height above the baseline).
CAPITAL = ((46, 58), (54, 84), (22, 88), (-6, 44), (0, -6), (34, -8), (52, 12))
ASCENDER = ((4, 4), (20, 44), (16, 76), (4, 52), (8, -4), (22, 4))
DESCENDER = ((4, 6), (14, 30), (16, -24), (4, -50), (0, -24), (22, 6))
LOOP = ((4, 4), (18, 22), (10, 32), (4, 12), (12, -4), (22, 4))
ARCH = ((2, 8), (8, 34), (10, -8), (18, 32), (22, -4), (28, 4))
LETTER_SHAPES = (
    dict.fromkeys("bdfhklt", ASCENDER)
    | dict.fromkeys("gjpqyz", DESCENDER)
    | dict.fromkeys("aceo", LOOP)
)
SLANT = 0.3


def draw_signature(name: str) -> DocumentSignature:
    letters = name.split()[-1][1:8]
    control_points: list[tuple[int, int]] = []
    cursor = 0
    for shape in (CAPITAL, *(LETTER_SHAPES.get(letter, ARCH) for letter in letters)):
        control_points += [(cursor + x, height) for x, height in shape]
        cursor += shape[-1][0]
    control_points += [(cursor + 24, 14), (cursor + 56, 22)]
    underline = [(24, -30), (cursor // 2, -12), (cursor + 56, -14)]
    return DocumentSignature(
        width=350,
        height=520,
        strokes=tuple(
            tuple(Point(30 + 1.1 * x + SLANT * height, 280 - height) for x, height in stroke)
            for stroke in (control_points, underline)
        ),
    )
