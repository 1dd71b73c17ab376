import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_STYLES = {
  title: { sizeClass: 'text-title', weight: 'extrabold', maxScale: 1.3 },
  heading: { sizeClass: 'text-heading', weight: 'extrabold', maxScale: 1.5 },
  subheading: { sizeClass: 'text-subheading', weight: 'extrabold', maxScale: 1.5 },
  body: { sizeClass: 'text-body', weight: 'medium', maxScale: 2 },
  label: { sizeClass: 'text-label', weight: 'bold', maxScale: 2 },
  caption: { sizeClass: 'text-caption', weight: 'semibold', maxScale: 2 },
  badge: { sizeClass: 'text-badge', weight: 'extrabold', maxScale: 1.4 },
} as const;

const WEIGHT_CLASSES = {
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  accent: 'text-accent',
  white: 'text-white',
  ink: 'text-ink',
  inkMuted: 'text-ink-muted',
  gradientStart: 'text-gradient-start',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_STYLES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  weight = VARIANT_STYLES[variant].weight,
  color = 'foreground',
  className,
  ...textProps
}: TextProps) {
  const { sizeClass, maxScale } = VARIANT_STYLES[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={clsx(sizeClass, WEIGHT_CLASSES[weight], COLOR_CLASSES[color], className)}
      {...textProps}
    />
  );
}
