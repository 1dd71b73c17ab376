import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useZone, type ZoneReference } from '../../hooks/useZone';
import { isBlank } from '../../utils/text';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { ConditionPicker } from '../zones/ConditionPicker';
import { ZoneNoteField } from '../zones/ZoneNoteField';

interface ZoneQuickActionsProps extends ZoneReference {
  zoneName: string;
}

/** The zone's condition and note, edited without leaving the camera. */
export function ZoneQuickActions({ zoneName, ...zoneReference }: ZoneQuickActionsProps) {
  const { t } = useTranslation();
  const hasNote = useZone(zoneReference, (zone) => !isBlank(zone.note));
  const [isNoteVisible, setIsNoteVisible] = useState(false);
  const closeNote = () => setIsNoteVisible(false);

  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1">
        <ConditionPicker {...zoneReference} variant="onBlack" />
      </View>
      <IconButton
        icon={hasNote ? 'document-text' : 'create-outline'}
        size={20}
        color={hasNote ? 'ink' : 'white'}
        label={t(hasNote ? 'capture.camera.editNote' : 'capture.camera.addNote')}
        onPress={() => setIsNoteVisible(true)}
        className={hasNote ? 'bg-white' : 'bg-black/70'}
      />
      <Sheet
        isVisible={isNoteVisible}
        title={zoneName}
        onClose={closeNote}
        footer={<Button label={t('common.actions.done')} onPress={closeNote} />}>
        <ZoneNoteField {...zoneReference} autoFocus />
      </Sheet>
    </View>
  );
}
