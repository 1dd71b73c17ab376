import { useNavigation } from '@react-navigation/native';
import { Pressable, ScrollView, View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useZone, type ZoneReference } from '../../hooks/useZone';
import { formatShortDate } from '../../utils/dates';
import { findLinkedZone } from '../../utils/zoneComparison';
import { isZoneInspected } from '../../utils/zoneProgress';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ConditionBadge } from '../common/ConditionBadge';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { LocalThumbnail } from '../photos/LocalThumbnail';
import { PhotoCaption } from '../photos/PhotoCaption';

/** The same zone in the linked report. Renders nothing in a draft that has none. */
export function EarlierZoneCard(zoneReference: ZoneReference) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const selection = useZone(
    zoneReference,
    (zone, { linkedReport }) =>
      linkedReport && {
        signedAt: linkedReport.signedAt,
        linkedZone: findLinkedZone(zone, linkedReport.zones),
      }
  );
  if (!selection) return null;

  const { signedAt, linkedZone } = selection;
  if (!linkedZone)
    return <Badge icon="add-circle" label={t('capture.earlier.newZone')} className="self-start" />;

  return (
    <Card className="gap-2.5 py-3">
      <View className="flex-row items-center gap-1.5 px-3">
        <Icon name="time-outline" size={18} color="muted" />
        <Text role="heading" variant="label" color="muted" className="flex-1">
          {t('capture.earlier.title', { date: formatShortDate(signedAt, language) })}
        </Text>
        {linkedZone.condition && <ConditionBadge condition={linkedZone.condition} />}
        {!isZoneInspected(linkedZone) && (
          <Badge tone="muted" label={t('reports.zone.notInspected')} />
        )}
      </View>
      {linkedZone.photos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-3">
          {linkedZone.photos.map((photo, index) => (
            <Pressable
              key={photo.id}
              role="button"
              aria-label={t('capture.earlier.photo', { position: index + 1 })}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  reportId: zoneReference.reportId,
                  photoId: photo.id,
                  isEarlier: true,
                })
              }
              className="active:opacity-70">
              <LocalThumbnail photo={photo} className="h-[84px] w-28 rounded-input" />
              <View className="absolute bottom-1 left-1">
                <PhotoCaption text={t('capture.earlier.label')} />
              </View>
            </Pressable>
          ))}
        </ScrollView>
      )}
      {linkedZone.note !== '' && (
        <Text variant="label" weight="semibold" className="px-3">
          {linkedZone.note}
        </Text>
      )}
    </Card>
  );
}
