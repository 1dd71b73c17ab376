import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { useTranslation } from '../../contexts/LanguageContext';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

const MAX_SCALE = 3.5;
const ITEM_GAP = 16;
// The current image and its two neighbors are the only ones decoded at full size.
const MOUNTED_ITEM_COUNT = 3;

interface ZoomGalleryProps<Item> {
  items: Item[];
  index: number;
  positionLabel: string;
  getAspectRatio: (item: Item) => number;
  renderItem: (item: Item, index: number) => ReactElement;
  onIndexChange: (index: number) => void;
}

/** Swipe, pinch and double-tap, with buttons for those who cannot swipe. An item fills its box. */
export function ZoomGallery<Item>({
  items,
  index,
  positionLabel,
  getAspectRatio,
  renderItem,
  onIndexChange,
}: ZoomGalleryProps<Item>) {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [layout, setLayout] = useState<LayoutRectangle>();

  return (
    <>
      <View
        testID="zoom-gallery"
        className="flex-1"
        onLayout={(event) => setLayout(event.nativeEvent.layout)}>
        {layout && (
          <Gallery
            ref={galleryRef}
            data={items}
            initialIndex={index}
            gap={ITEM_GAP}
            maxScale={MAX_SCALE}
            windowSize={MOUNTED_ITEM_COUNT}
            tapOnEdgeToItem={false}
            onIndexChange={onIndexChange}
            renderItem={(item, itemIndex) => (
              <View
                aria-hidden={itemIndex !== index}
                style={fitContainer(getAspectRatio(item), layout)}>
                {renderItem(item, itemIndex)}
              </View>
            )}
          />
        )}
      </View>
      <View className="flex-row items-center gap-3 px-5 py-3">
        <IconButton
          icon="chevron-back"
          color="white"
          label={t('reports.viewer.previous')}
          disabled={index === 0}
          onPress={() => galleryRef.current?.setIndex(index - 1)}
          className="bg-white/15"
        />
        <Text aria-live="polite" variant="label" color="white" className="flex-1 text-center">
          {positionLabel}
        </Text>
        <IconButton
          icon="chevron-forward"
          color="white"
          label={t('reports.viewer.next')}
          disabled={index === items.length - 1}
          onPress={() => galleryRef.current?.setIndex(index + 1)}
          className="bg-white/15"
        />
      </View>
    </>
  );
}
