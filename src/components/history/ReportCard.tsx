import { clsx } from 'clsx';
import { View } from 'react-native';

import { REPORT_TYPE_ICONS } from '../../constants/appearances';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { formatTime } from '../../utils/dates';
import type { HistoryItem } from '../../utils/historyItems';
import { getReportKindLabel } from '../../utils/reportStages';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { MediaImage } from '../common/MediaImage';
import { StatusBadge } from '../common/StatusBadge';
import { Text } from '../common/Text';

const THUMBNAIL_CLASSES = 'h-14 w-14 rounded-input min-[360px]:h-[72px] min-[360px]:w-[72px]';

interface ReportCardProps {
  item: HistoryItem;
  onPress: () => void;
}

export function ReportCard({ item, onPress }: ReportCardProps) {
  const { t, language } = useTranslation();
  const { account } = useAccount();
  const typeIcon = REPORT_TYPE_ICONS[item.type].outline;
  const details = [
    getReportKindLabel(item, t),
    formatTime(item.timestamp, language),
    ...(item.authorId === account.id ? [] : [item.authorName]),
  ];

  return (
    <Card onPress={onPress} className="mb-3 flex-row items-center gap-3 p-3">
      {item.thumbnail ? (
        <MediaImage source={item.thumbnail} className={THUMBNAIL_CLASSES} />
      ) : (
        <View className={clsx(THUMBNAIL_CLASSES, 'items-center justify-center bg-primary-tint')}>
          <Icon name={typeIcon} size={30} color="primary" />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text weight="extrabold" numberOfLines={2} className="flex-1 py-px">
            {item.subject}
          </Text>
          <StatusBadge status={item.status} />
        </View>
        <Text numberOfLines={1}>{item.clientName}</Text>
        <View className="mt-0.5 flex-row items-center gap-1.5">
          <Icon name={typeIcon} size={15} color="muted" />
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {details.join(' · ')}
          </Text>
        </View>
        {item.hasBouncedDelivery && (
          <View className="mt-0.5 flex-row items-center gap-1.5">
            <Icon name="close-circle" size={15} color="danger" />
            <Text variant="caption" color="danger" className="flex-1">
              {t('history.bounced')}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
