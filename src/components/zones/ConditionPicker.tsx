import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { CONDITION_APPEARANCES } from '../../constants/appearances';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useZone, type ZoneReference } from '../../hooks/useZone';
import type { Condition } from '../../types/api';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const CONDITIONS: Condition[] = ['good', 'worn', 'damaged'];

const VARIANT_CLASSES = {
  default: {
    unselected: 'border-2 border-border bg-surface',
    good: 'border-2 border-success bg-success-tint',
    worn: 'border-2 border-warning bg-warning-tint',
    damaged: 'border-2 border-danger bg-danger-tint',
  },
  onBlack: {
    unselected: 'bg-black/70',
    good: 'bg-success-on-black',
    worn: 'bg-warning-on-black',
    damaged: 'bg-danger-on-black',
  },
};

type Variant = keyof typeof VARIANT_CLASSES;

interface ConditionPickerProps extends ZoneReference {
  variant?: Variant;
}

function getOptionColors(variant: Variant, condition: Condition, isSelected: boolean) {
  const { tone } = CONDITION_APPEARANCES[condition];
  if (variant === 'default')
    return { iconColor: tone, textColor: isSelected ? tone : 'foreground' } as const;
  const color = isSelected ? 'ink' : 'white';
  return { iconColor: color, textColor: color } as const;
}

/** The condition is optional, so a tap on the selected one clears it. */
export function ConditionPicker({ variant = 'default', ...zoneReference }: ConditionPickerProps) {
  const { t } = useTranslation();
  const { setZoneCondition } = useDraftEditor(zoneReference.reportId);
  const selectedCondition = useZone(zoneReference, (zone) => zone.condition);

  return (
    <View
      role="radiogroup"
      aria-label={t('capture.zone.condition')}
      className="flex-row flex-wrap gap-1.5">
      {CONDITIONS.map((condition) => {
        const isSelected = condition === selectedCondition;
        const label = t(`common.conditions.${condition}`);
        const { iconColor, textColor } = getOptionColors(variant, condition, isSelected);
        return (
          <Pressable
            key={condition}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => setZoneCondition(zoneReference.zoneId, isSelected ? null : condition)}
            className={clsx(
              'min-h-12 grow flex-row items-center justify-center gap-1 rounded-full px-1 active:opacity-70',
              VARIANT_CLASSES[variant][isSelected ? condition : 'unselected']
            )}>
            <Icon name={CONDITION_APPEARANCES[condition].icon} size={17} color={iconColor} />
            <Text variant="label" weight="extrabold" color={textColor}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
