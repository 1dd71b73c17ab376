import { useTranslation } from '../../contexts/LanguageContext';
import { findFieldSuggestion } from '../../utils/reportFields';
import { Chip } from '../common/Chip';

interface FieldChipProps {
  label: string;
  value?: string;
  earlierValue?: string;
  onPress: () => void;
}

export function FieldChip({ label, value, earlierValue, onPress }: FieldChipProps) {
  const { t } = useTranslation();

  if (!value) {
    return (
      <Chip
        icon="add"
        color="primary"
        label={earlierValue ? t('capture.earlier.field', { label, value: earlierValue }) : label}
        accessibilityLabel={t('capture.fields.add', { label })}
        onPress={onPress}
      />
    );
  }

  const suggestion = findFieldSuggestion(label);
  return (
    <Chip
      icon={suggestion?.icon ?? 'pricetag-outline'}
      // A distance needs no label.
      label={suggestion?.key === 'mileage' ? value : `${label} ${value}`}
      accessibilityLabel={t('capture.fields.edit', { label, value })}
      onPress={onPress}
    />
  );
}
