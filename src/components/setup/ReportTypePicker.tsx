import { View } from 'react-native';

import { ChoiceCard } from './ChoiceCard';
import { REPORT_TYPE_ICONS } from '../../constants/appearances';
import { useTranslation } from '../../contexts/LanguageContext';
import type { ReportType } from '../../types/api';
import { reportTypeSchema } from '../../utils/captureSchemas';
import { Text } from '../common/Text';

interface ReportTypePickerProps {
  value: ReportType;
  onChange: (type: ReportType) => void;
}

export function ReportTypePicker({ value, onChange }: ReportTypePickerProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-3">
      <Text role="heading" variant="heading">
        {t('capture.setup.question')}
      </Text>
      <View role="radiogroup" aria-label={t('capture.setup.question')} className="flex-row gap-3">
        {reportTypeSchema.options.map((type) => (
          <ChoiceCard
            key={type}
            size="large"
            label={t(`common.reportTypes.${type}`)}
            icon={REPORT_TYPE_ICONS[type][type === value ? 'filled' : 'outline']}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </View>
    </View>
  );
}
