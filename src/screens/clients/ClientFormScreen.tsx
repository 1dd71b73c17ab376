import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ClientFields } from '../../components/clients/ClientFields';
import { ExistingClientBanner } from '../../components/clients/ExistingClientBanner';
import { FormScreen } from '../../components/common/FormScreen';
import { useTranslation } from '../../contexts/LanguageContext';
import { useSaveClient } from '../../hooks/useClientMutations';
import { useClients } from '../../hooks/useClients';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { ScreenProps } from '../../types/navigation';
import { findClientByEmail } from '../../utils/clientBook';
import { clientSchema } from '../../utils/validation';

export function ClientFormScreen({ navigation, route }: ScreenProps<'ClientForm'>) {
  const clientId = route.params?.clientId;
  const { t } = useTranslation();
  const clients = useClients().data ?? [];
  const client = clients.find(({ id }) => id === clientId);
  const form = useForm({
    resolver: zodResolver(clientSchema),
    defaultValues: {
      name: client?.name ?? '',
      email: client?.email ?? '',
      phone: client?.phone ?? '',
      notes: client?.notes ?? '',
    },
  });
  const submission = useFormSubmission(form, useSaveClient(clientId), t('clients.saved'));
  const email = useWatch({ control: form.control, name: 'email' });
  const existingClient = !submission.isSaving && findClientByEmail(clients, email, clientId);

  return (
    <FormScreen
      title={t(clientId ? 'clients.editClient' : 'clients.newClient')}
      submission={{
        ...submission,
        hasUnsavedChanges: submission.hasUnsavedChanges && !existingClient,
      }}>
      {existingClient && (
        <ExistingClientBanner
          clientName={existingClient.name}
          actionLabel={t('clients.existing.open', { name: existingClient.name })}
          onPress={() => navigation.replace('ClientDetail', { clientId: existingClient.id })}
        />
      )}
      <ClientFields
        hasNotes
        autoFocus={!clientId}
        control={form.control}
        onSubmit={submission.submitForm}
      />
    </FormScreen>
  );
}
