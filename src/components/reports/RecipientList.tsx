import { RecipientRow } from './RecipientRow';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDeliveries } from '../../hooks/useReportDetail';
import type { DeliveryResponse } from '../../types/api';
import type { LockedReport } from '../../types/reportContent';
import { isServerReport } from '../../utils/sendState';
import { IconCircle } from '../common/IconCircle';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ListSkeleton } from '../common/ListSkeleton';

interface RecipientListProps {
  report: LockedReport;
}

export function RecipientList({ report }: RecipientListProps) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { data: deliveries, error, refetch } = useDeliveries(report.id);
  // No e-mail precedes the PDF, so until it exists each delivery is known to be queued.
  const hasPdf = isServerReport(report) && report.pdfKey !== null;

  function listExpectedDeliveries(): DeliveryResponse[] {
    const clientDelivery = { email: report.client.email, kind: 'client', state: 'queued' } as const;
    const isAuthor = !isServerReport(report) || report.authorId === account.id;
    if (!isAuthor || account.email === report.client.email) return [clientDelivery];
    return [clientDelivery, { email: account.email, kind: 'author', state: 'queued' }];
  }

  if (!deliveries && hasPdf) {
    if (!error) return <ListSkeleton rowCount={2} />;
    return (
      <ListCard>
        <ListRow
          title={t('reports.recipients.loadFailed')}
          subtitle={t('common.actions.retry')}
          leading={<IconCircle icon="refresh" tone="warning" />}
          onPress={refetch}
        />
      </ListCard>
    );
  }

  return (
    <ListCard>
      {(deliveries?.length ? deliveries : listExpectedDeliveries()).map((delivery) => (
        <RecipientRow
          key={delivery.email}
          delivery={delivery}
          hasReportFailed={report.status === 'failed'}
        />
      ))}
    </ListCard>
  );
}
