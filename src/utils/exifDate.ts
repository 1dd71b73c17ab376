const DATE_TIME_PATTERN = /^((?:19|20)\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const UTC_OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

/**
 * Returns `DateTimeOriginal`, or `null` when it is absent or invalid.
 * Without `OffsetTimeOriginal`, which Android's picker omits, the phone's time zone applies.
 */
export function parseExifDate(exif: Record<string, unknown>): Date | null {
  const match = DATE_TIME_PATTERN.exec(String(exif.DateTimeOriginal));
  if (!match) return null;

  const [, year, month, day, time] = match;
  const utcOffset = UTC_OFFSET_PATTERN.exec(String(exif.OffsetTimeOriginal))?.[0] ?? '';
  const date = new Date(`${year}-${month}-${day}T${time}${utcOffset}`);
  return Number.isNaN(date.getTime()) ? null : date;
}
