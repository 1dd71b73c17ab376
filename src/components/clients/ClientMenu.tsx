import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteClient } from '../../hooks/useClientMutations';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSheet } from '../../hooks/useSheet';
import type { ClientResponse } from '../../types/api';
import { ActionSheet } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

interface ClientMenuProps {
  client: ClientResponse;
}

export function ClientMenu({ client }: ClientMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteClient(client.id);
  const { target: sheetName, isVisible, openSheet, closeSheet } = useSheet<'menu' | 'deletion'>();

  function deleteClient() {
    deletion.mutate(undefined, {
      onSuccess: () => {
        closeSheet();
        showToast({ message: t('clients.deletion.done'), tone: 'success' });
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => openSheet('menu')}
      />
      <ActionSheet
        isVisible={isVisible && sheetName === 'menu'}
        title={client.name}
        actions={[
          {
            label: t('clients.editClient'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('ClientForm', { clientId: client.id }),
          },
          {
            label: t('clients.deletion.action'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => openSheet('deletion'),
          },
        ]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={isVisible && sheetName === 'deletion'}
        title={t('clients.deletion.title', { name: client.name })}
        message={t('clients.deletion.message')}
        confirmLabel={t('common.actions.delete')}
        isBusy={deletion.isPending}
        errorMessage={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deleteClient}
        onClose={closeSheet}
        onClosed={deletion.reset}
      />
    </>
  );
}
