import { clsx } from 'clsx';
import { Pressable, View, type ViewProps } from 'react-native';

const CARD_CLASSES = 'rounded-card border border-border bg-surface';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

/** A bordered surface without padding; a button when `onPress` is set. */
export function Card({ onPress, className, ...viewProps }: CardProps) {
  if (!onPress) return <View className={clsx(CARD_CLASSES, className)} {...viewProps} />;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(CARD_CLASSES, 'active:opacity-70', className)}
      {...viewProps}
    />
  );
}
