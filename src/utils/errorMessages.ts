import { ApiError, isApiError, NetworkError } from './apiError';
import { LocalError } from './localError';
import type { Translate } from '../locales';

export function getErrorMessage(error: unknown, t: Translate): string {
  if (error instanceof NetworkError) return t('errors.network');
  if (error instanceof LocalError) return t(`errors.local.${error.code}`, error.values);
  if (isApiError(error, 'rate_limited') && typeof error.details.retryAfterSeconds === 'number') {
    const minuteCount = Math.max(Math.ceil(error.details.retryAfterSeconds / 60), 1);
    return minuteCount <= 60
      ? t('errors.retryInMinutes', { count: minuteCount })
      : t('errors.retryInHours', { count: Math.ceil(minuteCount / 60) });
  }
  const defaultValue = t('errors.unknown');
  // A newer server may send a code that has no translation.
  return error instanceof ApiError ? t(`errors.api.${error.code}`, { defaultValue }) : defaultValue;
}
