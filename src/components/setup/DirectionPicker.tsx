import { View } from 'react-native';

import { ChoiceCard } from './ChoiceCard';
import { useTranslation } from '../../contexts/LanguageContext';
import type { Direction } from '../../types/api';
import { directionSchema } from '../../utils/captureSchemas';

const DIRECTION_ICONS = { move_in: 'log-in-outline', move_out: 'log-out-outline' } as const;

interface DirectionPickerProps {
  value: Direction;
  onChange: (direction: Direction) => void;
}

export function DirectionPicker({ value, onChange }: DirectionPickerProps) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('capture.setup.direction')} className="flex-row gap-3">
      {directionSchema.options.map((direction) => (
        <ChoiceCard
          key={direction}
          size="small"
          label={t(`common.directions.${direction}`)}
          icon={DIRECTION_ICONS[direction]}
          isSelected={direction === value}
          onPress={() => onChange(direction)}
        />
      ))}
    </View>
  );
}
