import { randomUUID } from 'expo-crypto';

import { FieldChip } from './FieldChip';
import { FieldSheet } from './FieldSheet';
import { MAX_FIELDS_PER_REPORT } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraft } from '../../hooks/useLocalReports';
import { useSheet } from '../../hooks/useSheet';
import type { LocalReportField } from '../../types/localReport';
import { hasItem } from '../../utils/arrays';
import { getUnusedSuggestions } from '../../utils/reportFields';
import { ChipRow } from '../common/ChipRow';

interface ReportFieldChipsProps {
  reportId: string;
}

export function ReportFieldChips({ reportId }: ReportFieldChipsProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { setReportField, removeReportField } = useDraftEditor(reportId);
  const { target: editedField, isVisible, openSheet, closeSheet } = useSheet<LocalReportField>();
  const selection = useDraft(reportId, (draft) => ({
    fields: draft.reportFields,
    earlierFields: draft.linkedReport?.reportFields ?? [],
    suggestions: getUnusedSuggestions(draft),
  }));
  if (!selection) return null;

  const { fields, earlierFields, suggestions } = selection;
  const getEarlierValue = (fieldId: string) =>
    earlierFields.find(({ id }) => id === fieldId)?.value;

  function addField(label: string) {
    if (fields.length < MAX_FIELDS_PER_REPORT) openSheet({ id: randomUUID(), label, value: '' });
    else
      showToast({
        message: t('errors.local.field_limit', { limit: MAX_FIELDS_PER_REPORT }),
        tone: 'error',
      });
  }

  function saveField(field: LocalReportField) {
    if (field.label !== editedField?.label || field.value !== editedField.value)
      setReportField(field);
    closeSheet();
  }

  function removeField(fieldId: string) {
    removeReportField(fieldId);
    closeSheet();
  }

  return (
    <>
      <ChipRow>
        {fields.map((field) => (
          <FieldChip
            key={field.id}
            label={field.label}
            value={field.value}
            earlierValue={getEarlierValue(field.id)}
            onPress={() => openSheet(field)}
          />
        ))}
        {suggestions.map(({ key }) => {
          const label = t(`capture.fields.suggestions.${key}`);
          return <FieldChip key={key} label={label} onPress={() => addField(label)} />;
        })}
        <FieldChip label={t('capture.fields.custom')} onPress={() => addField('')} />
      </ChipRow>
      {editedField && (
        <FieldSheet
          key={editedField.id}
          field={editedField}
          earlierValue={getEarlierValue(editedField.id)}
          isVisible={isVisible}
          onSave={saveField}
          onRemove={hasItem(fields, editedField.id) ? () => removeField(editedField.id) : undefined}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
