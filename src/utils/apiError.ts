import type { ErrorCode, ErrorResponse } from '../types/api';

/** The API answered with an error response. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: ErrorResponse['details'];

  constructor(status: number, { code, message, details }: ErrorResponse) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** The API did not answer: no connection, a timeout, or a response from a captive portal or proxy. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export function isApiError(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
