import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Ignores the system back gesture, which the navigator's `gestureEnabled` does not cover. */
export function useIgnoreAndroidBack(isIgnored: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !isIgnored) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isIgnored]);
}
