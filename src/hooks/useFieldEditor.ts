import { useDraftEditor } from './useDraftEditor';
import { useDraft } from './useLocalReports';
import { useSheet } from './useSheet';
import { MAX_FIELDS_PER_REPORT } from '../constants/limits';
import { useTranslation } from '../contexts/LanguageContext';
import { useToast } from '../contexts/ToastContext';
import type { LocalReportField } from '../types/localReport';
import { hasItem } from '../utils/arrays';
import {
  findNextEmptyField,
  getUnusedSuggestions,
  listComparedFields,
  type ComparedField,
} from '../utils/reportFields';

/** A draft's fields and the state of their FieldSheet. `sheetProps` is set once a field was opened. */
export function useFieldEditor(reportId: string) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { setReportField, removeReportField } = useDraftEditor(reportId);
  const sheet = useSheet<ComparedField>();
  const storedFields = useDraft(reportId, listComparedFields) ?? [];
  const suggestedFields = (useDraft(reportId, getUnusedSuggestions) ?? []).map(({ key }) => ({
    id: key,
    label: t(`capture.fields.suggestions.${key}`),
    value: '',
  }));
  const offeredFields: ComparedField[] = [...storedFields, ...suggestedFields];
  const canAddField = storedFields.length < MAX_FIELDS_PER_REPORT;

  function openField(field: ComparedField) {
    if (canAddField || hasItem(storedFields, field.id)) return sheet.openSheet(field);
    const message = t('errors.local.field_limit', { limit: MAX_FIELDS_PER_REPORT });
    showToast({ message, tone: 'error' });
  }

  function removeField(fieldId: string) {
    removeReportField(fieldId);
    sheet.closeSheet();
  }

  function getSheetProps(field: ComparedField) {
    return {
      field,
      nextField: findNextEmptyField(canAddField ? offeredFields : storedFields, field.id),
      isVisible: sheet.isVisible,
      onSave: (savedField: LocalReportField) => {
        if (savedField.label !== field.label || savedField.value !== field.value)
          setReportField(savedField);
      },
      onNext: sheet.setTarget,
      onRemove: hasItem(storedFields, field.id) ? () => removeField(field.id) : undefined,
      onClose: sheet.closeSheet,
    };
  }

  return {
    storedFields,
    offeredFields,
    openField,
    sheetProps: sheet.target && getSheetProps(sheet.target),
  };
}
