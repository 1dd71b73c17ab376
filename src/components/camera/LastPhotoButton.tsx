import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useZone, type ZoneReference } from '../../hooks/useZone';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { LocalThumbnail } from '../photos/LocalThumbnail';

export function LastPhotoButton(zoneReference: ZoneReference) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastPhoto = useZone(zoneReference, (zone) => zone.photos.at(-1));
  const isImporting = useZone(zoneReference, (zone) => zone.pendingPhotos.length > 0);

  return (
    <Pressable
      role="button"
      aria-label={t('capture.camera.openPhotos')}
      onPress={() => navigation.navigate('ZoneCapture', zoneReference)}
      className="h-14 w-14 items-center justify-center overflow-hidden rounded-input border-2 border-white bg-white/15 active:opacity-70">
      {lastPhoto ? (
        <LocalThumbnail photo={lastPhoto} className="h-full w-full" />
      ) : (
        <Icon name="images-outline" color="white" />
      )}
      {isImporting && (
        <View className="absolute inset-0 items-center justify-center bg-black/70">
          <Spinner color="white" />
        </View>
      )}
    </Pressable>
  );
}
