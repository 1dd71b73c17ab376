import { CommonActions, useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { CameraNotice } from './CameraNotice';
import { EarlierPhotoGuide } from './EarlierPhotoGuide';
import { LastPhotoButton } from './LastPhotoButton';
import { NextStepButton } from './NextStepButton';
import { ShutterButton } from './ShutterButton';
import { ShutterFlash } from './ShutterFlash';
import { ZoneQuickActions } from './ZoneQuickActions';
import { ZoneStrip } from './ZoneStrip';
import { useServices } from '../../contexts/ServicesContext';
import { useCameraSession } from '../../hooks/useCameraSession';
import { usePhotoLimitMessage, type ZoneReference } from '../../hooks/useZone';
import type { ZonePosition } from '../../utils/zoneProgress';
import { Spinner } from '../common/Spinner';
import { PhotoCaption } from '../photos/PhotoCaption';

// The sensor's ratio: iOS crops each photo to the preview.
const FRAME_ASPECT_RATIO = 3 / 4;

interface ViewfinderProps extends ZoneReference {
  zone: ZonePosition;
  hasPermission: boolean;
  isTorchEnabled: boolean;
}

export function Viewfinder({
  zone,
  hasPermission,
  isTorchEnabled,
  ...zoneReference
}: ViewfinderProps) {
  const { reportId, zoneId } = zoneReference;
  const navigation = useNavigation();
  const { CameraPreview } = useServices();
  const { width } = useWindowDimensions();
  const limitMessage = usePhotoLimitMessage(zoneReference);
  const { previewRef, previewStatus, ...session } = useCameraSession(reportId, hasPermission);

  if (previewStatus === 'failed')
    return <CameraNotice {...zoneReference} reason="failed" onResolve={session.restartPreview} />;

  return (
    <>
      <View style={{ height: width / FRAME_ASPECT_RATIO }} className="shrink items-center">
        <View
          style={{ aspectRatio: FRAME_ASPECT_RATIO }}
          className="h-full items-center justify-center overflow-hidden bg-white/10">
          {previewStatus === 'starting' && <Spinner color="white" />}
          {session.isPreviewMounted && (
            <CameraPreview
              ref={previewRef}
              accessibilityLabel={zone.name}
              isTorchEnabled={isTorchEnabled}
              onReady={session.markPreviewReady}
              onError={session.markPreviewFailed}
            />
          )}
          <EarlierPhotoGuide {...zoneReference} />
          <ShutterFlash shotCount={session.shotCount} />
          {!!limitMessage && <PhotoCaption text={limitMessage} />}
        </View>
        <View className="absolute inset-x-3 bottom-3">
          <ZoneQuickActions {...zoneReference} zoneName={zone.name} />
        </View>
      </View>
      <ZoneStrip
        {...zoneReference}
        onSelect={(id) => navigation.dispatch(CommonActions.setParams({ zoneId: id }))}
      />
      <View className="grow flex-row items-center gap-2 px-3 pb-3">
        <View className="flex-1">
          <View className="pl-2">
            <LastPhotoButton {...zoneReference} />
          </View>
        </View>
        <ShutterButton
          disabled={previewStatus !== 'ready' || !!limitMessage}
          onPress={() => void session.takePhoto({ id: zoneId, name: zone.name })}
        />
        <View className="flex-1 items-end">
          <NextStepButton reportId={reportId} nextZone={zone.nextZone} />
        </View>
      </View>
    </>
  );
}
