import { useState } from 'react';

import { RecipientRow } from './RecipientRow';
import { SaveAddressCard } from './SaveAddressCard';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useClients } from '../../hooks/useClients';
import { useDeliveries } from '../../hooks/useReportDetail';
import type { DeliveryResponse } from '../../types/api';
import type { LockedReport } from '../../types/reportContent';
import { isServerReport } from '../../utils/sendState';
import { IconCircle } from '../common/IconCircle';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ListSkeleton } from '../common/ListSkeleton';

const KIND_ORDER: DeliveryResponse['kind'][] = ['client', 'author', 'extra'];

interface RecipientListProps {
  report: LockedReport;
}

export function RecipientList({ report }: RecipientListProps) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { data: deliveries, error, refetch } = useDeliveries(report.id);
  const clients = useClients().data ?? [];
  // No e-mail precedes the PDF, so until it exists each delivery is known to be queued.
  const hasPdf = isServerReport(report) && report.pdfKey !== null;
  // Rows that are already on screen stay until the deliveries arrive; a skeleton would flash.
  const [hadPdfAtMount] = useState(hasPdf);

  function listExpectedDeliveries(): DeliveryResponse[] {
    const clientDelivery = { email: report.client.email, kind: 'client', state: 'queued' } as const;
    const isAuthor = !isServerReport(report) || report.authorId === account.id;
    if (!isAuthor || account.email === report.client.email) return [clientDelivery];
    return [clientDelivery, { email: account.email, kind: 'author', state: 'queued' }];
  }

  if (!deliveries && !error && hadPdfAtMount) return <ListSkeleton rowCount={2} />;
  if (!deliveries && error && hasPdf) {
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

  const sortedDeliveries = [...(deliveries?.length ? deliveries : listExpectedDeliveries())].sort(
    (first, second) => KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind)
  );
  const correctedDelivery = sortedDeliveries.find(
    ({ kind, state, email }) =>
      kind === 'client' && state === 'sent' && email !== report.client.email
  );
  const uncorrectedClient = clients.find(
    ({ email, isLocal }) => !isLocal && email === report.client.email
  );

  return (
    <>
      <ListCard>
        {sortedDeliveries.map((delivery) => (
          <RecipientRow
            key={delivery.email}
            delivery={delivery}
            hasReportFailed={report.status === 'failed'}
          />
        ))}
      </ListCard>
      {correctedDelivery && uncorrectedClient && (
        <SaveAddressCard client={uncorrectedClient} correctedEmail={correctedDelivery.email} />
      )}
    </>
  );
}
