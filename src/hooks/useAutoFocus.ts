import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

import { TRANSITION_DURATION_MS } from '../constants/theme';

/**
 * Returns the value of the input's native `autoFocus` prop. Android shows no keyboard for an input
 * that is focused before its modal's window is, so there the focus follows the sheet's transition.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus: boolean): boolean {
  const isDeferred = autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (!isDeferred) return;
    const timer = setTimeout(() => inputRef.current?.focus(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDeferred]);

  return autoFocus && !isDeferred;
}
