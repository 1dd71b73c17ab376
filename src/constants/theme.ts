const LIGHT_COLORS = {
  background: '#F4F8FC',
  surface: '#FFFFFF',
  border: '#DFE7F0',
  inputBorder: '#8494A8',
  foreground: '#0F1F33',
  muted: '#55657A',
  primary: '#0A62D0',
  primaryTint: '#E4F0FE',
  success: '#067647',
  successTint: '#DCF7E8',
  warning: '#9A5200',
  warningTint: '#FFF1D6',
  danger: '#BE2323',
  dangerTint: '#FDE7E7',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  inputBorder: '#8494A8',
  foreground: '#F1F5F9',
  muted: '#A9B7CA',
  primary: '#6DB8FF',
  primaryTint: '#16335A',
  success: '#5BE3A8',
  successTint: '#123B31',
  warning: '#FBC25B',
  warningTint: '#42320F',
  danger: '#FF9A9A',
  dangerTint: '#4A1F26',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Identical in both themes. Only these accept an opacity modifier, as in `bg-black/50`. */
export const FIXED_COLORS = {
  gradientStart: '#0A62D0',
  gradientEnd: '#007F78',
  accent: '#2FE6B8',
  white: '#FFFFFF',
  black: '#000000',
  ink: '#0F1F33',
  inkMuted: '#55657A',
  marker: '#E5202A',
  successOnBlack: DARK_COLORS.success,
  warningOnBlack: DARK_COLORS.warning,
  dangerOnBlack: DARK_COLORS.danger,
};

export type ColorName = keyof typeof LIGHT_COLORS | keyof typeof FIXED_COLORS;

export const FONT_FAMILIES = {
  medium: 'Nunito_500Medium',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extrabold: 'Nunito_800ExtraBold',
};

export const SHADOWS = {
  button: { boxShadow: '0 6px 14px rgba(10, 98, 208, 0.26)' },
  floating: { boxShadow: '0 8px 24px rgba(15, 31, 51, 0.2)' },
};

export const TRANSITION_DURATION_MS = 220;
export const DOUBLE_TAP_INTERVAL_MS = 500;
