import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

interface SignatureIllustrationProps {
  width: number;
}

export function SignatureIllustration({ width }: SignatureIllustrationProps) {
  const { colors } = useTheme();

  return (
    <Svg width={width} height={width * 0.4} viewBox="0 0 240 96">
      <Path
        d="M50 20C34 8 12 26 8 52s18 32 36 14c8-8 14-18 16-24-4 14-6 26 2 24s14-14 18-24c-2 12-4 24 4 23 14-2 36-34 37-52 1-12-8-10-10 4-3 20-3 48 7 47s16-20 26-22c10 0 2 14-6 16 6 10 22 4 34-14-2 12 0 18 10 15 16-6 32-15 50-21M38 90c50-12 120-17 184-15"
        fill="none"
        stroke={colors.foreground}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
