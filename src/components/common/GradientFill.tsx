import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { FIXED_COLORS } from '../../constants/theme';

interface GradientFillProps {
  direction?: 'horizontal' | 'diagonal';
  borderRadius?: number;
}

/** Covers its parent with the brand gradient. */
export function GradientFill({ direction = 'diagonal', borderRadius }: GradientFillProps) {
  return (
    <LinearGradient
      colors={[FIXED_COLORS.gradientStart, FIXED_COLORS.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: direction === 'diagonal' ? 0.7 : 0 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
