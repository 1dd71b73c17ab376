import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Holds back a navigation that would remove the screen until `isBusy` is false. */
export function useDeferredRemoval(isBusy: boolean): void {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction>();

  usePreventRemove(isBusy, ({ data }) => setDeferredAction(data.action));

  useEffect(() => {
    if (deferredAction && !isBusy) navigation.dispatch(deferredAction);
  }, [deferredAction, isBusy, navigation]);
}
