import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { LockedReport } from '../../types/reportContent';
import { formatDateTime } from '../../utils/dates';
import { isServerReport } from '../../utils/sendState';
import { ListCard } from '../common/ListCard';
import { Text } from '../common/Text';

interface ReportFieldsCardProps {
  report: LockedReport;
}

export function ReportFieldsCard({ report }: ReportFieldsCardProps) {
  const { t, language } = useTranslation();
  const fields = [
    { label: t(`capture.setup.subjectLabels.${report.type}`), value: report.subject },
    ...report.reportFields,
    { label: t('reports.details.signer'), value: report.signerName },
    { label: t('reports.details.signedAt'), value: formatDateTime(report.signedAt, language) },
    { label: t('reports.details.author'), value: report.authorName },
    ...(isServerReport(report)
      ? [{ label: t('reports.details.reference'), value: report.reference }]
      : []),
  ];

  return (
    <ListCard>
      {fields.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-4 py-2.5">
          <Text variant="label" weight="semibold" color="muted" className="max-w-full">
            {label}
          </Text>
          <Text variant="label" className="max-w-full">
            {value}
          </Text>
        </View>
      ))}
    </ListCard>
  );
}
