import { StackActions, useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import type { ZoneReference } from '../../hooks/useZone';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { IconIllustration } from '../illustrations/IconIllustration';

const REASON_APPEARANCES = {
  denied: {
    icon: 'videocam-off',
    actionIcon: 'settings-outline',
    actionKey: 'capture.camera.openSettings',
  },
  failed: { icon: 'alert-circle', actionIcon: 'refresh', actionKey: 'common.actions.retry' },
} as const;

interface CameraNoticeProps extends ZoneReference {
  reason: keyof typeof REASON_APPEARANCES;
  onResolve: () => void;
}

/** Replaces a camera that cannot be used, and offers the library instead. */
export function CameraNotice({ reason, reportId, zoneId, onResolve }: CameraNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickPhotos } = useDraftEditor(reportId);
  const { icon, actionIcon, actionKey } = REASON_APPEARANCES[reason];

  function openLibrary() {
    navigation.dispatch(StackActions.replace('ZoneCapture', { reportId, zoneId }));
    void pickPhotos(zoneId, 'library');
  }

  return (
    <ScrollView contentContainerClassName="grow gap-3 px-5 pb-3">
      <View className="grow items-center justify-center py-6">
        <IconIllustration icon={icon} tone="warning" />
        <Text role="heading" variant="heading" color="white" className="mt-5 text-center">
          {t(`capture.camera.${reason}Title`)}
        </Text>
        <Text color="white" className="mt-2 max-w-[300px] text-center opacity-80">
          {t(`capture.camera.${reason}Message`)}
        </Text>
      </View>
      <Button icon={actionIcon} label={t(actionKey)} onPress={onResolve} />
      <Button
        variant="secondary"
        icon="images"
        label={t('capture.camera.useLibrary')}
        onPress={openLibrary}
      />
    </ScrollView>
  );
}
