import { parseExifDate } from './exifDate';

it('applies OffsetTimeOriginal', () => {
  const exif = { DateTimeOriginal: '2026:07:14 23:30:00', OffsetTimeOriginal: '-04:00' };

  expect(parseExifDate(exif)).toEqual(new Date('2026-07-15T03:30:00Z'));
});

it('uses the local time zone without OffsetTimeOriginal', () => {
  const exif = { DateTimeOriginal: '2026:07:14 18:05:09' };

  expect(parseExifDate(exif)).toEqual(new Date(2026, 6, 14, 18, 5, 9));
});

it.each([undefined, '', '0000:00:00 00:00:00', '    :  :     :  :  ', '2026:13:40 25:00:00'])(
  'returns null for DateTimeOriginal=%j',
  (value) => {
    expect(parseExifDate({ DateTimeOriginal: value })).toBeNull();
  }
);
