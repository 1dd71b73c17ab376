import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useZone, type ZoneReference } from '../../hooks/useZone';
import { findGuidePhoto } from '../../utils/zoneProgress';
import { Text } from '../common/Text';
import { LocalThumbnail } from '../photos/LocalThumbnail';
import { PhotoCaption } from '../photos/PhotoCaption';

/** An inset of the linked zone's matching photo. A tap lays that photo over the preview. */
export function EarlierPhotoGuide(zoneReference: ZoneReference) {
  const { t } = useTranslation();
  const { photoFileStore } = useServices();
  const photo = useZone(zoneReference, findGuidePhoto);
  const [isOverlaid, setIsOverlaid] = useState(false);
  if (!photo) return null;

  const isLandscape = photo.width > photo.height;

  return (
    <>
      {isOverlaid && (
        <View className="pointer-events-none absolute inset-0 items-center justify-center">
          <Image
            accessibilityLabel=""
            source={{ uri: photoFileStore.getUri(photo.fileName) }}
            contentFit="contain"
            style={[styles.overlay, isLandscape && styles.rotatedOverlay]}
          />
          <View className="absolute bottom-[72px] flex-row px-3">
            <PhotoCaption
              text={t(isLandscape ? 'capture.camera.rotateHint' : 'capture.camera.alignHint')}
            />
          </View>
        </View>
      )}
      <Pressable
        role="switch"
        aria-label={t('capture.camera.overlay')}
        aria-checked={isOverlaid}
        onPress={() => setIsOverlaid(!isOverlaid)}
        className={clsx(
          'absolute left-3 top-3 items-center rounded-input p-0.5 active:opacity-70',
          isOverlaid ? 'bg-accent' : 'bg-black/70'
        )}>
        <LocalThumbnail
          photo={photo}
          className={clsx('rounded-[10px]', isLandscape ? 'h-[84px] w-28' : 'h-28 w-[84px]')}
        />
        <Text variant="badge" color={isOverlaid ? 'ink' : 'white'} className="py-1">
          {t('capture.earlier.label')}
        </Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { width: '100%', height: '100%', opacity: 0.45 },
  // The app is locked to portrait, so a landscape view is turned with the phone. The sides of the 3:4 frame are swapped.
  rotatedOverlay: { width: '133.3%', height: '75%', transform: [{ rotate: '90deg' }] },
});
