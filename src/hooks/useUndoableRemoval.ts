import { useThrottledCallback } from 'use-debounce';

import { DOUBLE_TAP_INTERVAL_MS } from '../constants/theme';
import { useTranslation } from '../contexts/LanguageContext';
import { useToast } from '../contexts/ToastContext';

/**
 * Returns a stable function that calls `removeItem` and offers Undo. It ignores the second tap of a
 * double tap, which lands on the next item and would replace the Undo of the first.
 */
export function useUndoableRemoval() {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return useThrottledCallback(
    (removeItem: () => () => void, message: string) => {
      const undoRemoval = removeItem();
      showToast({ message, action: { label: t('common.actions.undo'), onPress: undoRemoval } });
    },
    DOUBLE_TAP_INTERVAL_MS,
    { trailing: false }
  );
}
