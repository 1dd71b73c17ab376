export type LocalErrorCode =
  | 'zone_limit'
  | 'zone_photo_limit'
  | 'report_photo_limit'
  | 'field_limit'
  | 'marker_limit'
  | 'report_incomplete'
  | 'draft_not_found'
  | 'photo_file_missing'
  | 'photo_import_failed'
  | 'photo_dropped'
  | 'storage_write_failed';

interface LocalErrorOptions extends ErrorOptions {
  /** Fills the placeholders of the translated message. */
  values?: Record<string, string | number>;
}

/** A failure on the phone that the user is told about; `code` selects the translated message. */
export class LocalError extends Error {
  readonly code: LocalErrorCode;
  readonly values: LocalErrorOptions['values'];

  constructor(code: LocalErrorCode, message: string, options: LocalErrorOptions = {}) {
    super(message, options);
    this.name = 'LocalError';
    this.code = code;
    this.values = options.values;
  }
}
