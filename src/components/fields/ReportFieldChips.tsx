import { randomUUID } from 'expo-crypto';
import { View } from 'react-native';

import { FieldChip } from './FieldChip';
import { FieldSheet } from './FieldSheet';
import { useTranslation } from '../../contexts/LanguageContext';
import { useFieldEditor } from '../../hooks/useFieldEditor';
import { ChipRow } from '../common/ChipRow';

interface ReportFieldChipsProps {
  reportId: string;
  /** Shows all chips on several lines instead of one scrolling line. */
  isWrapped?: boolean;
}

export function ReportFieldChips({ reportId, isWrapped = false }: ReportFieldChipsProps) {
  const { t } = useTranslation();
  const { offeredFields, openField, sheetProps } = useFieldEditor(reportId);

  const chips = (
    <>
      {offeredFields.map((field) => (
        <FieldChip key={field.id} {...field} onPress={() => openField(field)} />
      ))}
      <FieldChip
        label={t('capture.fields.custom')}
        onPress={() => openField({ id: randomUUID(), label: '', value: '' })}
      />
    </>
  );

  return (
    <>
      {isWrapped ? (
        <View className="flex-row flex-wrap gap-x-2">{chips}</View>
      ) : (
        <ChipRow>{chips}</ChipRow>
      )}
      {sheetProps && <FieldSheet {...sheetProps} />}
    </>
  );
}
