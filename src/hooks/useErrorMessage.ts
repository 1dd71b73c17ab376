import { useCallback } from 'react';

import { useTranslation } from '../contexts/LanguageContext';
import { getErrorMessage } from '../utils/errorMessages';

/** Returns a function that turns any error into a translated sentence. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => getErrorMessage(error, t), [t]);
}
