// The server enforces the same values (server/asfound/limits.py). Lengths are in code points.
export const MAX_ZONES_PER_REPORT = 60;
export const MAX_PHOTOS_PER_ZONE = 20;
export const MAX_PHOTOS_PER_REPORT = 400;
export const MAX_FIELDS_PER_REPORT = 30;
export const MAX_MARKERS_PER_PHOTO = 20;
export const MAX_SIGNATURE_POINTS = 10_000;
export const MAX_EXTRA_ADDRESSES = 5;

export const MAX_SUBJECT_LENGTH = 200;
export const MAX_NAME_LENGTH = 120;
export const MAX_ZONE_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_FIELD_LABEL_LENGTH = 60;
export const MAX_FIELD_VALUE_LENGTH = 200;
export const MAX_GENERAL_COMMENT_LENGTH = 5000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 40;
export const MAX_COMPANY_ADDRESS_LENGTH = 300;
export const SIGN_IN_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

// These apply to the app only.
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_UPLOAD_ATTEMPTS = 5;
export const MAX_QUERY_CACHE_BYTES = 1_000_000;
export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;
export const HEALTH_CHECK_INTERVAL_MS = 10_000;
// Signed media links expire after 10 minutes.
export const MEDIA_LINK_REFRESH_INTERVAL_MS = 8 * 60_000;

export const MIN_TEAM_SEAT_COUNT = 5;
export const MAX_TEAM_SEAT_COUNT = 25;
