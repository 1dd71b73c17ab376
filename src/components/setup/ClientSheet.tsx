import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useClients } from '../../hooks/useClients';
import type { ReportClient } from '../../types/localReport';
import { findClientByEmail } from '../../utils/clientBook';
import { clientSchema } from '../../utils/validation';
import { ClientFields } from '../clients/ClientFields';
import { ExistingClientBanner } from '../clients/ExistingClientBanner';
import { Button } from '../common/Button';
import { Sheet, type SheetProps } from '../common/Sheet';
import { Text } from '../common/Text';

interface ClientSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  client: ReportClient;
  isNew: boolean;
  onSubmit: (client: ReportClient) => void;
}

/** Makes no request, so it works offline: the server adds a new client with the signed report. */
export function ClientSheet({ client, isNew, onSubmit, ...sheetProps }: ClientSheetProps) {
  const { t } = useTranslation();
  const clients = useClients().data ?? [];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(clientSchema),
    values: { name: client.name, email: client.email, phone: client.phone ?? '', notes: '' },
  });
  const email = useWatch({ control, name: 'email' });
  const existingClient = findClientByEmail(clients, email, client.id);
  const isInBook = clients.some(({ id, isLocal }) => id === client.id && !isLocal);

  const saveClient = handleSubmit((values) =>
    onSubmit({ id: client.id, name: values.name, email: values.email, phone: values.phone || null })
  );

  return (
    <Sheet
      {...sheetProps}
      title={t(isNew ? 'clients.newClient' : 'clients.editClient')}
      footer={
        existingClient ? (
          <ExistingClientBanner
            clientName={existingClient.name}
            actionLabel={t('capture.client.useExisting', { name: existingClient.name })}
            onPress={() => onSubmit(existingClient)}
          />
        ) : (
          <Button
            label={t(isNew ? 'capture.client.add' : 'common.actions.save')}
            onPress={saveClient}
          />
        )
      }>
      {isInBook && <Text color="muted">{t('capture.client.editScope')}</Text>}
      <ClientFields
        control={control}
        autoFocus={isNew}
        onSubmit={existingClient ? Keyboard.dismiss : saveClient}
      />
    </Sheet>
  );
}
