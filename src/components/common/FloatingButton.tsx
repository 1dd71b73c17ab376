import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import type { IconName } from './Icon';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  isBusy?: boolean;
  onPress: () => void;
}

export function FloatingButton(buttonProps: FloatingButtonProps) {
  const insets = useSafeAreaInsets();

  return (
    <View className="absolute right-5 max-w-[88%]" style={{ bottom: insets.bottom + 20 }}>
      <Button {...buttonProps} />
    </View>
  );
}
