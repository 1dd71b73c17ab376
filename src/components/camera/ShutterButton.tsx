import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';

interface ShutterButtonProps {
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ disabled, onPress }: ShutterButtonProps) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t('capture.camera.shutter')}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'h-20 w-20 rounded-full border-4 border-white p-1 active:p-2',
        disabled ? 'opacity-40' : 'opacity-100'
      )}>
      <View className="flex-1 rounded-full bg-white" />
    </Pressable>
  );
}
