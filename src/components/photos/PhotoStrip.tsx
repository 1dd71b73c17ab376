import { clsx } from 'clsx';
import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { LocalThumbnail } from './LocalThumbnail';
import { useTranslation } from '../../contexts/LanguageContext';
import type { LocalPhoto } from '../../types/localReport';
import { Spinner } from '../common/Spinner';

interface PhotoStripProps {
  photos: LocalPhoto[];
  pendingPhotoCount: number;
  selectedPhotoId: string | undefined;
  onSelect: (photoId: string) => void;
}

export function PhotoStrip({
  photos,
  pendingPhotoCount,
  selectedPhotoId,
  onSelect,
}: PhotoStripProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToNewestPhoto() {
    if (selectedPhotoId === photos.at(-1)?.id)
      scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToNewestPhoto}
      className="-ml-1 grow-0">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role="radio"
          aria-label={t('capture.photos.position', { position: index + 1 })}
          aria-checked={photo.id === selectedPhotoId}
          onPress={() => onSelect(photo.id)}
          className={clsx(
            'rounded-card border-2 p-0.5 active:opacity-70',
            photo.id === selectedPhotoId ? 'border-primary' : 'border-transparent'
          )}>
          <LocalThumbnail photo={photo} className="h-14 w-14 rounded-input" />
        </Pressable>
      ))}
      {Array.from({ length: pendingPhotoCount }, (_, index) => (
        <View
          key={index}
          className="m-1 h-14 w-14 items-center justify-center rounded-input bg-border">
          <Spinner />
        </View>
      ))}
    </ScrollView>
  );
}
