import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraNotice } from '../../components/camera/CameraNotice';
import { Viewfinder } from '../../components/camera/Viewfinder';
import { IconButton } from '../../components/common/IconButton';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useTranslation } from '../../contexts/LanguageContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useZone } from '../../hooks/useZone';
import type { ScreenProps } from '../../types/navigation';
import { countPhotos } from '../../utils/reportPhotos';
import { getZonePosition } from '../../utils/zoneProgress';

export function CameraScreen({ route: { params } }: ScreenProps<'Camera'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { status, isRefused, requestAccess, openSettings } = useCameraPermission();
  const zone = useZone(params, getZonePosition);
  const photoCount = useZone(params, (currentZone) => countPhotos([currentZone]));
  const [isTorchEnabled, setIsTorchEnabled] = useState(false);

  useEffect(() => {
    void requestAccess();
  }, [requestAccess]);

  if (!zone) return null;

  const hasPermission = status === 'granted';
  const progress = t('capture.zone.position', {
    position: zone.position,
    zoneCount: zone.zoneCount,
  });

  return (
    <View style={{ paddingBottom: insets.bottom }} className="flex-1 bg-black">
      <ScreenHeader
        variant="onBlack"
        title={zone.name}
        subtitle={
          photoCount ? `${progress} · ${t('common.photoCount', { count: photoCount })}` : progress
        }
        trailing={
          hasPermission && (
            <IconButton
              icon={isTorchEnabled ? 'flashlight' : 'flashlight-outline'}
              color={isTorchEnabled ? 'warningOnBlack' : 'white'}
              label={t(isTorchEnabled ? 'capture.camera.torchOff' : 'capture.camera.torchOn')}
              onPress={() => setIsTorchEnabled(!isTorchEnabled)}
            />
          )
        }
      />
      {isRefused ? (
        <CameraNotice {...params} reason="denied" onResolve={openSettings} />
      ) : (
        <Viewfinder
          {...params}
          zone={zone}
          hasPermission={hasPermission}
          isTorchEnabled={isTorchEnabled}
        />
      )}
    </View>
  );
}
