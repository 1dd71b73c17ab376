from dataclasses import dataclass
from itertools import zip_longest

from asfound.pdf.comparison import NumberedZone, ZonePair
from asfound.pdf.document import DocumentPhoto


@dataclass(frozen=True, kw_only=True)
class PhotoSlot:
    """`number` is the one that the photo has in its own report, such as `3.2`."""

    photo: DocumentPhoto
    number: str
    is_earlier: bool


def arrange_photos(zone: NumberedZone, photos_per_row: int) -> list[list[PhotoSlot]]:
    return _split_into_rows(_number_photos(zone, is_earlier=False), photos_per_row)


def arrange_compared_photos(
    pair: ZonePair, photos_per_row: int, earlier_photo_limit: int | None
) -> list[list[PhotoSlot | None]]:
    """Give the left half of each row to earlier photos, padded with None."""
    column_size = photos_per_row // 2
    earlier_slots = _number_photos(pair.earlier, is_earlier=True)[:earlier_photo_limit]
    earlier_rows = _split_into_rows(earlier_slots, column_size)
    current_rows = _split_into_rows(_number_photos(pair.current, is_earlier=False), column_size)
    return [
        [*earlier_row, *[None] * (column_size - len(earlier_row)), *current_row]
        for earlier_row, current_row in zip_longest(earlier_rows, current_rows, fillvalue=())
    ]


def _number_photos(zone: NumberedZone | None, *, is_earlier: bool) -> list[PhotoSlot]:
    if zone is None:
        return []
    return [
        PhotoSlot(photo=photo, number=f"{zone.number}.{position}", is_earlier=is_earlier)
        for position, photo in enumerate(zone.zone.photos, start=1)
    ]


def _split_into_rows(slots: list[PhotoSlot], row_size: int) -> list[list[PhotoSlot]]:
    return [slots[offset : offset + row_size] for offset in range(0, len(slots), row_size)]
