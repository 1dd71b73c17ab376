import { View } from 'react-native';

import { CONDITION_APPEARANCES } from '../../constants/appearances';
import { useTranslation } from '../../contexts/LanguageContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Condition } from '../../types/api';
import type { ZoneSummary } from '../../utils/zoneProgress';
import { ConditionBadge } from '../common/ConditionBadge';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { LocalThumbnail } from '../photos/LocalThumbnail';

interface ZoneRowContentProps {
  zone: ZoneSummary;
}

interface ConditionIndicatorProps {
  condition: Condition;
}

function ConditionIndicator({ condition }: ConditionIndicatorProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  if (!isCompact) return <ConditionBadge condition={condition} />;

  return (
    <View role="img" aria-label={t(`common.conditions.${condition}`)}>
      <IconCircle size={32} {...CONDITION_APPEARANCES[condition]} />
    </View>
  );
}

export function ZoneThumbnail({ zone }: ZoneRowContentProps) {
  if (zone.firstPhoto)
    return <LocalThumbnail photo={zone.firstPhoto} className="h-[50px] w-[50px] rounded-input" />;

  return (
    <View className="h-[50px] w-[50px] items-center justify-center rounded-input bg-primary-tint">
      {zone.photoCount > 0 ? <Spinner /> : <Icon name="camera-outline" color="primary" />}
    </View>
  );
}

export function ZoneDescription({ zone }: ZoneRowContentProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-1 flex-row items-center gap-1.5">
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {zone.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" color="muted">
            {zone.photoCount > 0
              ? t('common.photoCount', { count: zone.photoCount })
              : t('capture.photos.none')}
          </Text>
          {zone.hasNote && (
            <View className="flex-row items-center gap-0.5">
              <Icon name="document-text-outline" size={14} color="muted" />
              <Text variant="caption" color="muted">
                {t('capture.zone.note')}
              </Text>
            </View>
          )}
          {zone.earlierCondition && (
            <View className="flex-row items-center gap-0.5">
              <Icon name="time-outline" size={14} color="muted" />
              <Text variant="caption" color="muted">
                {t('capture.earlier.value', {
                  value: t(`common.conditions.${zone.earlierCondition}`),
                })}
              </Text>
            </View>
          )}
        </View>
      </View>
      {zone.condition && <ConditionIndicator condition={zone.condition} />}
    </View>
  );
}
