import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useSaveClient } from '../../hooks/useClientMutations';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { ClientResponse } from '../../types/api';
import { IconCircle } from '../common/IconCircle';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/Spinner';

interface SaveAddressCardProps {
  client: ClientResponse;
  correctedEmail: string;
}

/** A correction changes only the delivery, so the client's next report would bounce as well. */
export function SaveAddressCard({ client, correctedEmail }: SaveAddressCardProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const { mutateAsync: saveClient, isPending } = useSaveClient(client.id);
  const { name, email, phone, notes } = client;

  function saveAddress() {
    if (isPending) return;
    // The save unmounts this card, which would drop the callbacks passed to `mutate`.
    saveClient({ name, email: correctedEmail, phone: phone ?? '', notes: notes ?? '' }).then(
      () => showToast({ message: t('reports.saveAddress.done'), tone: 'success' }),
      showErrorToast
    );
  }

  return (
    <ListCard>
      <ListRow
        title={t('reports.saveAddress.title')}
        titleColor="primary"
        subtitle={t('reports.saveAddress.hint', { email })}
        leading={<IconCircle icon="person-outline" tone="warning" />}
        trailing={isPending && <Spinner />}
        onPress={saveAddress}
      />
    </ListCard>
  );
}
