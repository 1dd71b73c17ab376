import { useState } from 'react';
import { View } from 'react-native';

import { PhotoPlaceholder } from './PhotoPlaceholder';
import { PhotoSourceButton } from './PhotoSourceButton';
import { PhotoStrip } from './PhotoStrip';
import { SelectedPhoto } from './SelectedPhoto';
import { MAX_PHOTOS_PER_ZONE } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { usePhotoLimitMessage, useZone, type ZoneReference } from '../../hooks/useZone';
import type { CaptureSource } from '../../types/api';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface ZonePhotosProps extends ZoneReference {
  initialPhoto: 'first' | 'last';
}

export function ZonePhotos({ initialPhoto, ...zoneReference }: ZonePhotosProps) {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const { pickPhotos } = useDraftEditor(zoneReference.reportId);
  const photos = useZone(zoneReference, (zone) => zone.photos) ?? [];
  const pendingPhotoCount = useZone(zoneReference, (zone) => zone.pendingPhotos.length) ?? 0;
  const limitMessage = usePhotoLimitMessage(zoneReference);
  // Without an id the selection follows the newest photo.
  const [selectedPhotoId, setSelectedPhotoId] = useState(
    initialPhoto === 'first' ? photos.at(0)?.id : undefined
  );

  const selectedPhoto = photos.find(({ id }) => id === selectedPhotoId) ?? photos.at(-1);
  const photoCount = photos.length + pendingPhotoCount;
  const hasPhotos = photoCount > 0;
  // One ratio for the whole zone, so that selecting a photo does not move the strip.
  const aspectRatio = photos.some(({ width, height }) => height > width) ? 1 : 4 / 3;

  async function addPhotos(source: CaptureSource) {
    if (source === 'camera' && !(await permission.requestAccess())) return;
    setSelectedPhotoId(undefined);
    await pickPhotos(zoneReference.zoneId, source);
  }

  return (
    <View className="gap-2">
      {permission.isRefused && (
        <Banner
          tone="warning"
          icon="videocam-off"
          title={t('capture.camera.deniedTitle')}
          message={t('capture.camera.deniedMessage')}>
          <Button
            size="small"
            icon="settings-outline"
            label={t('capture.camera.openSettings')}
            onPress={permission.openSettings}
          />
        </Banner>
      )}
      {selectedPhoto && (
        <SelectedPhoto {...zoneReference} photo={selectedPhoto} aspectRatio={aspectRatio} />
      )}
      {!selectedPhoto && !permission.isRefused && <PhotoPlaceholder isImporting={hasPhotos} />}
      <View className="min-h-16 flex-row items-center gap-2">
        {hasPhotos && (
          <PhotoStrip
            photos={photos}
            pendingPhotoCount={pendingPhotoCount}
            selectedPhotoId={selectedPhoto?.id}
            onSelect={setSelectedPhotoId}
          />
        )}
        <PhotoSourceButton
          source="camera"
          isCompact={hasPhotos}
          disabled={!!limitMessage || permission.status === 'blocked'}
          onPress={() => addPhotos('camera')}
        />
        <PhotoSourceButton
          source="library"
          isCompact={hasPhotos}
          disabled={!!limitMessage}
          onPress={() => addPhotos('library')}
        />
      </View>
      {(hasPhotos || !!limitMessage) && (
        <Text
          aria-live="polite"
          variant="caption"
          color={limitMessage ? 'warning' : 'muted'}
          className="-mt-1">
          {limitMessage ?? t('capture.photos.count', { photoCount, limit: MAX_PHOTOS_PER_ZONE })}
        </Text>
      )}
    </View>
  );
}
