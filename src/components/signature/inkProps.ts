import type { PathProps } from 'react-native-svg';

import { FIXED_COLORS } from '../../constants/theme';

export const INK_PROPS = {
  fill: 'none',
  stroke: FIXED_COLORS.ink,
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} satisfies PathProps;
