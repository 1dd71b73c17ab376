import { clsx } from 'clsx';
import { View } from 'react-native';

const VARIANT_CLASSES = {
  onTint: { trackClass: 'bg-surface', fillClass: 'bg-primary' },
  onGradient: { trackClass: 'bg-ink/40', fillClass: 'bg-accent' },
};

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  variant: keyof typeof VARIANT_CLASSES;
}

export function ProgressBar({ label, fraction, variant }: ProgressBarProps) {
  const { trackClass, fillClass } = VARIANT_CLASSES[variant];
  const percentage = Math.round(Math.min(fraction, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={clsx('h-2 overflow-hidden rounded-full', trackClass)}>
      <View className={clsx('h-2 rounded-full', fillClass)} style={{ width: `${percentage}%` }} />
    </View>
  );
}
