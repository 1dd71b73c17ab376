import { clsx } from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTranslation } from '../../contexts/LanguageContext';
import { useDraft } from '../../hooks/useLocalReports';
import type { ZoneReference } from '../../hooks/useZone';
import { isZoneInspected } from '../../utils/zoneProgress';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface ZoneStripProps extends ZoneReference {
  onSelect: (zoneId: string) => void;
}

/** Keeps the current zone centered above the shutter, as a camera does its mode. */
export function ZoneStrip({ reportId, zoneId, onSelect }: ZoneStripProps) {
  const { t } = useTranslation();
  const halfWindowWidth = useWindowDimensions().width / 2;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [centersByZoneId, setCentersByZoneId] = useState<Record<string, number>>({});
  const zones = useDraft(reportId, (draft) =>
    draft.zones.map((zone) => ({
      id: zone.id,
      name: zone.name,
      isInspected: isZoneInspected(zone),
    }))
  );
  const scrollOffset = (centersByZoneId[zoneId] ?? halfWindowWidth) - halfWindowWidth;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function recordLayout(id: string, { x, width }: LayoutRectangle) {
    setCentersByZoneId((centers) => ({ ...centers, [id]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: halfWindowWidth }}
      className="shrink-0 grow-0">
      {zones?.map(({ id, name, isInspected }) => {
        const color = id === zoneId ? 'accent' : 'white';
        return (
          <Pressable
            key={id}
            role="radio"
            aria-label={isInspected ? t('capture.camera.zoneDone', { name }) : name}
            aria-checked={id === zoneId}
            onPress={() => onSelect(id)}
            onLayout={({ nativeEvent }) => recordLayout(id, nativeEvent.layout)}
            className={clsx(
              'min-h-11 min-w-11 max-w-[200px] flex-row items-center justify-center gap-1 px-3 active:opacity-50',
              id === zoneId ? 'opacity-100' : 'opacity-70'
            )}>
            {isInspected && <Icon name="checkmark" size={15} color={color} />}
            <Text variant="label" color={color} numberOfLines={1} className="shrink">
              {name}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
