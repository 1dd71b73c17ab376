import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Text } from './Text';
import { useTheme } from '../../contexts/ThemeContext';

const VARIANT_STYLES = {
  onGradient: { markSize: 34, frameColor: 'white', textColor: 'white', textVariant: 'title' },
  onSurface: {
    markSize: 26,
    frameColor: 'primary',
    textColor: 'foreground',
    textVariant: 'subheading',
  },
} as const;

interface LogoProps {
  variant: keyof typeof VARIANT_STYLES;
}

export function Logo({ variant }: LogoProps) {
  const { colors } = useTheme();
  const { markSize, frameColor, textColor, textVariant } = VARIANT_STYLES[variant];

  return (
    <View accessible role="img" aria-label="Asfound" className="flex-row items-center gap-2">
      <Svg width={markSize} height={markSize} viewBox="0 0 48 48">
        <G fill="none" strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M5 16v-4a7 7 0 0 1 7-7h4M32 5h4a7 7 0 0 1 7 7v4M43 32v4a7 7 0 0 1-7 7h-4M16 43h-4a7 7 0 0 1-7-7v-4"
            stroke={colors[frameColor]}
          />
          <Path d="m15 25 6.5 6.5L34 18" stroke={colors.accent} />
        </G>
      </Svg>
      <Text variant={textVariant} color={textColor} allowFontScaling={false}>
        As
        <Text variant={textVariant} weight="medium" color={textColor} allowFontScaling={false}>
          found
        </Text>
      </Text>
    </View>
  );
}
