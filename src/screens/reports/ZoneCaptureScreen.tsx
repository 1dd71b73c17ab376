import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { ZonePhotos } from '../../components/photos/ZonePhotos';
import { ConditionPicker } from '../../components/zones/ConditionPicker';
import { DegradationNotice } from '../../components/zones/DegradationNotice';
import { EarlierZoneCard } from '../../components/zones/EarlierZoneCard';
import { ZoneMenu } from '../../components/zones/ZoneMenu';
import { ZoneNoteField } from '../../components/zones/ZoneNoteField';
import { useTranslation } from '../../contexts/LanguageContext';
import { useZone } from '../../hooks/useZone';
import type { ScreenProps } from '../../types/navigation';
import { getZonePosition } from '../../utils/zoneProgress';

// Keeps the phrases below the note above the keyboard.
const NOTE_PHRASES_CLEARANCE = 110;

export function ZoneCaptureScreen({ route: { params }, navigation }: ScreenProps<'ZoneCapture'>) {
  const { t } = useTranslation();
  const zone = useZone(params, getZonePosition);
  const [isAboveCamera] = useState(() => navigation.getState().routes.at(-2)?.name === 'Camera');
  if (!zone) return <Screen />;

  const { reportId, zoneId } = params;
  const { name, position, zoneCount, nextZone } = zone;

  function openNextStep() {
    if (!nextZone) navigation.navigate('Review', { reportId }, { pop: true });
    else if (isAboveCamera) navigation.popTo('Camera', { reportId, zoneId: nextZone.id });
    else navigation.setParams({ zoneId: nextZone.id });
  }

  return (
    // The key resets the scroll position and the selected photo.
    <Screen
      key={zoneId}
      focusedFieldMargin={NOTE_PHRASES_CLEARANCE}
      header={
        <ScreenHeader
          step="zones"
          title={name}
          subtitle={t('capture.zone.position', { position, zoneCount })}
          trailing={<ZoneMenu {...params} name={name} />}
        />
      }
      footer={
        <Button
          label={
            nextZone ? t('capture.zone.next', { name: nextZone.name }) : t('capture.editor.review')
          }
          trailingIcon="arrow-forward"
          onPress={openNextStep}
        />
      }>
      <EarlierZoneCard {...params} />
      <ZonePhotos {...params} initialPhoto={isAboveCamera ? 'last' : 'first'} />
      <Section title={t('capture.zone.condition')}>
        <ConditionPicker {...params} />
        <DegradationNotice {...params} />
      </Section>
      <ZoneNoteField {...params} />
    </Screen>
  );
}
