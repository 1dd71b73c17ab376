import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useDraft } from '../../hooks/useLocalReports';
import { formatDate } from '../../utils/dates';
import { getReportKindLabel, getStageLabels } from '../../utils/reportStages';
import { summarizeDraft } from '../../utils/review';
import { NO_BREAK_SPACE } from '../../utils/text';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

interface ReviewSummaryCardProps {
  reportId: string;
}

export function ReviewSummaryCard({ reportId }: ReviewSummaryCardProps) {
  const { t, language } = useTranslation();
  const summary = useDraft(reportId, summarizeDraft);
  if (!summary) return null;

  const { subject, clientName, photoCount } = summary;
  const currentDate = formatDate(new Date().toISOString(), language).replaceAll(
    ' ',
    NO_BREAK_SPACE
  );
  const stage = getStageLabels(summary.type, t).earlier;
  const photoCountField = {
    id: 'photoCount',
    label: t('signing.review.photos', { count: photoCount }),
    value: String(photoCount),
    earlierValue: undefined,
  };

  return (
    <Card className="gap-3 p-4">
      <View>
        <Text role="heading" variant="heading">
          {subject}
        </Text>
        <Text variant="caption" color="muted">
          {[getReportKindLabel(summary, t), clientName, currentDate].join(' · ')}
        </Text>
      </View>
      <View className="h-px bg-border" />
      <View className="flex-row flex-wrap gap-x-3 gap-y-3">
        {[...summary.fields, photoCountField].map(({ id, label, value, earlierValue }) => (
          <View key={id} accessible className="max-w-full grow">
            <Text weight="extrabold">{value || '–'}</Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            {!!earlierValue && (
              <Text variant="caption" color="primary">
                {t('signing.review.earlierValue', { stage, value: earlierValue })}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
