import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of a sheet about one `target`, which outlasts `closeSheet` for the exit animation. */
export function useSheet<Target>() {
  const [target, setTarget] = useState<Target>();
  const [isVisible, setIsVisible] = useState(false);
  const openSheet = useCallback((nextTarget: Target) => {
    // iOS would otherwise refocus the screen's input when the sheet closes.
    Keyboard.dismiss();
    setTarget(nextTarget);
    setIsVisible(true);
  }, []);

  return { target, isVisible, openSheet, setTarget, closeSheet: () => setIsVisible(false) };
}
