import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { ZoneSummary } from '../../utils/zoneProgress';
import { Button } from '../common/Button';

interface EditorActionsProps {
  reportId: string;
  /** At least one zone. */
  zones: ZoneSummary[];
}

/** The primary action is Take photos until each zone is inspected, and Review from then on. */
export function EditorActions({ reportId, zones }: EditorActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isComplete = zones.every((zone) => zone.isInspected);
  const cameraZone = zones.find((zone) => zone.photoCount === 0) ?? zones[0];

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant={isComplete ? 'primary' : 'secondary'}
        label={t('capture.editor.review')}
        onPress={() => navigation.navigate('Review', { reportId }, { pop: true })}
        className={isComplete ? 'grow' : 'grow-0'}
      />
      <Button
        variant={isComplete ? 'secondary' : 'primary'}
        icon="camera"
        label={t('capture.editor.takePhotos')}
        onPress={() => navigation.navigate('Camera', { reportId, zoneId: cameraZone.id })}
        className={isComplete ? 'grow-0' : 'grow'}
      />
    </View>
  );
}
