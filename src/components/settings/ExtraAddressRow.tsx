import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useErrorToast } from '../../hooks/useErrorToast';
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
  const showErrorToast = useErrorToast();
  const addition = useAddExtraAddress();
  const removal = useRemoveExtraAddress();

  function offerUndo() {
    showToast({
      message: t('settings.extraAddresses.removed'),
      tone: 'info',
      action: {
        label: t('common.actions.undo'),
        onPress: () => addition.mutateAsync(address).catch(showErrorToast),
      },
    });
  }

  // Removal unmounts this row, which cancels the callbacks of `mutate` but not a promise.
  const removeAddress = () => removal.mutateAsync(address).then(offerUndo, showErrorToast);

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
