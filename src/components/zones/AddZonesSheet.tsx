import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_ZONE_NAME_LENGTH } from '../../constants/limits';
import { ZONE_SUGGESTIONS } from '../../constants/zoneTemplates';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraft } from '../../hooks/useLocalReports';
import { zoneNameSchema } from '../../utils/captureSchemas';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { FormField } from '../common/FormField';
import { Icon } from '../common/Icon';
import { Sheet, type SheetProps } from '../common/Sheet';
import { Text } from '../common/Text';

interface AddZonesSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  reportId: string;
}

/** Stays open with the keyboard after each zone, so that a list can be typed in one go. */
export function AddZonesSheet({ reportId, isVisible, onClose }: AddZonesSheetProps) {
  const { t } = useTranslation();
  const editor = useDraftEditor(reportId);
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const draft = useDraft(reportId, ({ type, zones }) => ({
    type,
    zoneNames: zones.map(({ name }) => name),
  }));
  const { control, handleSubmit, resetField, clearErrors } = useForm({
    resolver: zodResolver(zoneNameSchema),
    defaultValues: { name: '' },
  });
  if (!draft) return null;

  const suggestedNames = ZONE_SUGGESTIONS[draft.type]
    .map((key) => t(`capture.zoneNames.${key}`))
    .filter((name) => !draft.zoneNames.includes(name));

  function addZone(name: string) {
    if (editor.addZone(name)) setAddedNames((names) => [name, ...names]);
  }

  function addTypedZone({ name }: { name: string }) {
    addZone(name);
    resetField('name');
  }

  function closeSheet() {
    onClose();
    clearErrors();
    setAddedNames([]);
  }

  const submitForm = handleSubmit(addTypedZone);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('capture.zone.addTitle')}
      onClose={closeSheet}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            icon="add"
            label={t('common.actions.add')}
            onPress={submitForm}
            className="flex-1"
          />
          <Button
            label={t('common.actions.done')}
            onPress={() => submitForm().then(closeSheet)}
            className="flex-1"
          />
        </View>
      }>
      <View className="gap-2">
        {addedNames.length > 0 && (
          <View aria-live="polite" className="flex-row gap-1.5">
            <Icon name="checkmark-circle" size={18} color="success" />
            <Text variant="caption" color="success" numberOfLines={2} className="flex-1">
              {t('capture.zone.added', { names: addedNames.join(', ') })}
            </Text>
          </View>
        )}
        <FormField
          control={control}
          name="name"
          label={t('capture.zone.name')}
          maxCodePoints={MAX_ZONE_NAME_LENGTH}
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => submitForm()}
        />
        <ChipRow>
          {suggestedNames.map((name) => (
            <Chip
              key={name}
              icon="add"
              color="primary"
              label={name}
              onPress={() => addZone(name)}
            />
          ))}
        </ChipRow>
      </View>
    </Sheet>
  );
}
