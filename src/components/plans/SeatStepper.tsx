import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface SeatStepperProps {
  seatCount: number;
  canSelect: (seatCount: number) => boolean;
  onChange: (seatCount: number) => void;
}

export function SeatStepper({ seatCount, canSelect, onChange }: SeatStepperProps) {
  const { t } = useTranslation();

  function renderButton(action: 'add' | 'remove', nextSeatCount: number) {
    return (
      <IconButton
        icon={action}
        color="primary"
        className="bg-primary-tint"
        label={t(`plans.seats.${action}`)}
        disabled={!canSelect(nextSeatCount)}
        onPress={() => onChange(nextSeatCount)}
      />
    );
  }

  return (
    <View className="mx-3.5 flex-row items-center gap-3 border-t border-border py-2.5">
      {renderButton('remove', seatCount - 1)}
      <Text aria-live="polite" variant="subheading" className="flex-1 text-center">
        {t('plans.seats.count', { count: seatCount })}
      </Text>
      {renderButton('add', seatCount + 1)}
    </View>
  );
}
