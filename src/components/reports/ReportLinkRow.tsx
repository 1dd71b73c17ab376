import { StackActions, useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { ReportLink } from '../../types/api';
import { formatDate } from '../../utils/dates';
import type { EarlierStage, LaterStage } from '../../utils/reportStages';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';

interface ReportLinkRowProps {
  link: ReportLink;
  stage: EarlierStage | LaterStage;
}

export function ReportLinkRow({ link, stage }: ReportLinkRowProps) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={t(`reports.links.${stage}`)}
      subtitle={t('reports.links.signedOn', { date: formatDate(link.signedAt, language) })}
      leading={<IconCircle icon="link" />}
      hasChevron
      onPress={() => navigation.dispatch(StackActions.push('ReportDetail', { reportId: link.id }))}
    />
  );
}
