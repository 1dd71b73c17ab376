import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries the accessibility label. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps) {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
