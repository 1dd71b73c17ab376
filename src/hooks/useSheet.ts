import { useCallback, useState } from 'react';

/** The state of a sheet about one `target`, which outlasts `closeSheet` for the exit animation. */
export function useSheet<Target>() {
  const [target, setTarget] = useState<Target>();
  const [isVisible, setIsVisible] = useState(false);
  const openSheet = useCallback((nextTarget: Target) => {
    setTarget(nextTarget);
    setIsVisible(true);
  }, []);

  return { target, isVisible, openSheet, closeSheet: () => setIsVisible(false) };
}
