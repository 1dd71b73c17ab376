import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAddExtraAddress, useRemoveExtraAddress } from '../../hooks/useWorkspaceSettings';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/Spinner';

interface ExtraAddressRowProps {
  address: string;
}

export function ExtraAddressRow({ address }: ExtraAddressRowProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const addition = useAddExtraAddress();
  const removal = useRemoveExtraAddress();

  function showError(error: unknown) {
    showToast({ message: getErrorMessage(error), tone: 'error' });
  }

  function offerUndo() {
    showToast({
      message: t('settings.extraAddresses.removed'),
      tone: 'info',
      action: {
        label: t('common.actions.undo'),
        onPress: () => addition.mutateAsync(address).catch(showError),
      },
    });
  }

  // Removal unmounts this row, which cancels the callbacks of `mutate` but not a promise.
  const removeAddress = () => removal.mutateAsync(address).then(offerUndo, showError);

  return (
    <ListRow
      // The zero-width space makes a long address wrap before its domain.
      title={address.replace('@', '\u200B@')}
      leading={<IconCircle icon="mail-outline" size={34} />}
      trailing={
        <View className="-mx-2 h-11 w-11 items-center justify-center">
          {removal.isPending ? (
            <Spinner color="muted" />
          ) : (
            <IconButton
              icon="trash-outline"
              size={20}
              color="muted"
              label={t('settings.extraAddresses.remove', { address })}
              onPress={removeAddress}
            />
          )}
        </View>
      }
    />
  );
}
