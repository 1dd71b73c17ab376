import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { MAX_ZONE_NAME_LENGTH } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useZone, type ZoneReference } from '../../hooks/useZone';
import { zoneNameSchema } from '../../utils/captureSchemas';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Sheet, type SheetProps } from '../common/Sheet';

interface RenameZoneSheetProps extends ZoneReference, Pick<SheetProps, 'isVisible' | 'onClose'> {}

/** Closing the sheet saves too, as each other edit of a draft does. */
export function RenameZoneSheet({ reportId, zoneId, isVisible, onClose }: RenameZoneSheetProps) {
  const { t } = useTranslation();
  const { renameZone } = useDraftEditor(reportId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(zoneNameSchema),
    values: useZone({ reportId, zoneId }, ({ name }) => ({ name })),
  });

  function saveName({ name }: { name: string }) {
    renameZone(zoneId, name);
    onClose();
  }

  const submitForm = handleSubmit(saveName);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('capture.zone.rename')}
      onClose={handleSubmit(saveName, onClose)}
      footer={<Button label={t('common.actions.save')} onPress={submitForm} />}>
      <FormField
        control={control}
        name="name"
        label={t('capture.zone.name')}
        maxCodePoints={MAX_ZONE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
