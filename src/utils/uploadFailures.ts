import { z } from 'zod';

import { ApiError, isApiError } from './apiError';
import { MAX_UPLOAD_ATTEMPTS } from '../constants/limits';
import type { ErrorCode } from '../types/api';
import type { UploadFailureReason, UploadState } from '../types/localReport';

// Repeating the request cannot succeed before the user acts.
const FINAL_FAILURE_REASONS: Partial<Record<ErrorCode, UploadFailureReason>> = {
  insufficient_credits: 'insufficient_credits',
  workspace_not_found: 'removed_from_team',
};

const CONTENT_REJECTION_STATUSES = [404, 409, 413, 422];

function getFailureReason(error: unknown, attemptCount: number): UploadFailureReason | null {
  const finalReason = error instanceof ApiError ? FINAL_FAILURE_REASONS[error.code] : undefined;
  if (finalReason) return finalReason;
  if (attemptCount < MAX_UPLOAD_ATTEMPTS) return null;
  const isRejected = error instanceof ApiError && CONTENT_REJECTION_STATUSES.includes(error.status);
  return isRejected ? 'rejected' : 'upload_failed';
}

/** Returns the state after one more failed attempt for `itemId`, a photo's id or the report's. */
export function countFailedAttempt(
  { attemptCounts }: UploadState,
  itemId: string,
  error: unknown
): UploadState {
  const attemptCount = (attemptCounts[itemId] ?? 0) + 1;
  const failureReason = getFailureReason(error, attemptCount);
  return {
    status: failureReason ? 'failed' : 'sending',
    failureReason,
    attemptCounts: { ...attemptCounts, [itemId]: attemptCount },
  };
}

/** Returns the ids that a `photos_missing` error lists, and none for any other error. */
export function getMissingPhotoIds(error: unknown): string[] {
  if (!isApiError(error, 'photos_missing')) return [];
  return z.array(z.string()).catch([]).parse(error.details.photoIds);
}
