import { View } from 'react-native';

import { ComparedZoneCard } from './ComparedZoneCard';
import { useTranslation } from '../../contexts/LanguageContext';
import type { ReportType } from '../../types/api';
import type { ReviewRow } from '../../utils/review';
import { Section } from '../common/Section';
import { ZoneCard } from '../reports/ZoneCard';

interface ReviewZoneRowProps {
  reportId: string;
  type: ReportType;
  row: ReviewRow;
}

export function ReviewZoneRow({ reportId, type, row }: ReviewZoneRowProps) {
  const { t } = useTranslation();
  const { section, zone, linkedZone, change } = row;

  return (
    <View className={section ? 'gap-2 pt-4' : 'pt-3'}>
      {section && <Section title={t(`signing.review.sections.${section}`)} />}
      {linkedZone ? (
        <ComparedZoneCard reportId={reportId} type={type} zone={zone} linkedZone={linkedZone} />
      ) : (
        <ZoneCard reportId={reportId} zone={zone} change={change} />
      )}
    </View>
  );
}
