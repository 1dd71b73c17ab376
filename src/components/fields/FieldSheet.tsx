import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { MAX_FIELD_LABEL_LENGTH, MAX_FIELD_VALUE_LENGTH } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import type { LocalReportField } from '../../types/localReport';
import { reportFieldSchema } from '../../utils/captureSchemas';
import {
  findFieldSuggestion,
  formatFieldValue,
  parseFieldValue,
  type ComparedField,
} from '../../utils/reportFields';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { FormField } from '../common/FormField';
import { Sheet, type SheetProps } from '../common/Sheet';

interface FieldSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  field: ComparedField;
  nextField?: ComparedField;
  onSave: (field: LocalReportField) => void;
  onNext: (nextField: ComparedField) => void;
  /** Omit for a field that is not in the report yet. */
  onRemove?: () => void;
}

type FieldFormValues = z.infer<typeof reportFieldSchema>;

/** Closing the sheet saves too, as each other edit of a draft does. */
export function FieldSheet({
  field,
  nextField,
  isVisible,
  onSave,
  onNext,
  onRemove,
  onClose,
}: FieldSheetProps) {
  const { t, language } = useTranslation();
  const { earlierValue = '' } = field;
  const suggestion = findFieldSuggestion(field.label);
  const { units = [], presets = [], inputMode } = suggestion ?? {};
  // An inherited field, which has a label and no value, asks only for its value.
  const isLabelEditable = !suggestion && (field.label === '' || field.value !== '');
  const savedInput = parseFieldValue(field.value, suggestion);
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(reportFieldSchema),
    values: {
      id: field.id,
      label: field.label,
      text: savedInput.text,
      unit: savedInput.unit ?? parseFieldValue(earlierValue, suggestion).unit ?? units.at(0),
    },
  });
  const unit = useWatch({ control, name: 'unit' });

  function saveField({ id, label, ...input }: FieldFormValues) {
    onSave({ id, label, value: formatFieldValue(input, suggestion, language) });
  }

  function saveAndClose(values: FieldFormValues) {
    saveField(values);
    onClose();
  }

  function saveAndContinue(values: FieldFormValues) {
    if (!nextField) return saveAndClose(values);
    saveField(values);
    onNext(nextField);
    setFocus('text');
  }

  const submitForm = handleSubmit(saveAndClose);
  const submitAndContinue = handleSubmit(saveAndContinue);

  function submitText(text: string) {
    setValue('text', text);
    void submitForm();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={field.label || t('capture.fields.custom')}
      onClose={handleSubmit(saveAndClose, onClose)}
      footer={
        <>
          {nextField && (
            <Button
              variant="secondary"
              size="small"
              trailingIcon="arrow-forward"
              label={t('capture.fields.next', { label: nextField.label })}
              onPress={submitAndContinue}
            />
          )}
          <View className="flex-row gap-3">
            {onRemove && (
              <Button variant="danger" label={t('capture.fields.remove')} onPress={onRemove} />
            )}
            <Button label={t('common.actions.done')} onPress={submitForm} className="flex-1" />
          </View>
        </>
      }>
      {isLabelEditable && (
        <FormField
          control={control}
          name="label"
          label={t('capture.fields.label')}
          placeholder={t('capture.fields.labelPlaceholder')}
          maxCodePoints={MAX_FIELD_LABEL_LENGTH}
          autoFocus={field.label === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('text')}
        />
      )}
      <View className="gap-2">
        <FormField
          control={control}
          name="text"
          label={unit ? t('capture.fields.valueWithUnit', { unit }) : t('capture.fields.value')}
          maxCodePoints={MAX_FIELD_VALUE_LENGTH}
          inputMode={inputMode}
          autoFocus={field.label !== ''}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType={nextField ? 'next' : 'done'}
          submitBehavior="submit"
          onSubmitEditing={() => submitAndContinue()}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {units.length > 1 &&
            units.map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === unit}
                onPress={() => setValue('unit', option)}
              />
            ))}
          {presets.map((text) => (
            <Chip
              key={text}
              label={formatFieldValue({ text, unit }, suggestion, language)}
              onPress={() => submitText(text)}
            />
          ))}
          {earlierValue !== '' && (
            <Chip
              icon="time-outline"
              color="primary"
              label={t('capture.earlier.value', { value: earlierValue })}
              onPress={() => submitText(earlierValue)}
            />
          )}
        </View>
      </View>
    </Sheet>
  );
}
