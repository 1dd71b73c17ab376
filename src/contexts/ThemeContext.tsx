import { createContext, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useRequiredContext } from './useRequiredContext';
import { FIXED_COLORS, THEME_COLORS, type ColorName } from '../constants/theme';

interface Theme {
  colorScheme: 'light' | 'dark';
  /** For props that take a color value; views use the Tailwind class of the same name. */
  colors: Record<ColorName, string>;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo<Theme>(
    () => ({ colorScheme, colors: { ...THEME_COLORS[colorScheme], ...FIXED_COLORS } }),
    [colorScheme]
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
