import { View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { NOTE_PHRASES } from '../../constants/zoneTemplates';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useZone, type ZoneReference } from '../../hooks/useZone';
import { appendPhrase } from '../../utils/notePhrases';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { TextField } from '../common/TextField';

interface ZoneNoteFieldProps extends ZoneReference {
  autoFocus?: boolean;
}

/** The only subscriber to the note's text, so that typing re-renders nothing else. */
export function ZoneNoteField({ reportId, zoneId, autoFocus }: ZoneNoteFieldProps) {
  const { t } = useTranslation();
  const { setZoneNote } = useDraftEditor(reportId);
  const zone = useZone({ reportId, zoneId }, ({ note }, { type }) => ({ note, reportType: type }));
  if (!zone) return null;

  return (
    <View className="gap-1.5">
      <TextField
        multiline
        label={t('capture.zone.note')}
        placeholder={t('capture.zone.notePlaceholder')}
        maxCodePoints={MAX_NOTE_LENGTH}
        autoFocus={autoFocus}
        value={zone.note}
        onChangeText={(note) => setZoneNote(zoneId, note)}
      />
      <ChipRow>
        {NOTE_PHRASES[zone.reportType].map((key) => {
          const phrase = t(`capture.phrases.${key}`);
          return (
            <Chip
              key={key}
              label={phrase}
              onPress={() => setZoneNote(zoneId, appendPhrase(zone.note, phrase))}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
