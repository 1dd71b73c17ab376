import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { FIXED_COLORS, TRANSITION_DURATION_MS } from '../../constants/theme';

interface ShutterFlashProps {
  shotCount: number;
}

/** Darkens its parent for an instant each time `shotCount` increases. */
export function ShutterFlash({ shotCount }: ShutterFlashProps) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (shotCount === 0) return;
    opacity.set(
      withSequence(
        withTiming(0.8, { duration: 0 }),
        withTiming(0, { duration: TRANSITION_DURATION_MS })
      )
    );
  }, [shotCount, opacity]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, animatedStyle]} />;
}

const styles = StyleSheet.create({
  flash: { backgroundColor: FIXED_COLORS.black, pointerEvents: 'none' },
});
