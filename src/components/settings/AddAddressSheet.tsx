import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useTranslation } from '../../contexts/LanguageContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAddExtraAddress } from '../../hooks/useWorkspaceSettings';
import { createExtraAddressSchema } from '../../utils/settingsSchemas';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { EMAIL_INPUT_PROPS } from '../common/TextField';

interface AddAddressSheetProps {
  isVisible: boolean;
  existingAddresses: string[];
  onClose: () => void;
}

export function AddAddressSheet({ isVisible, existingAddresses, onClose }: AddAddressSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const addition = useAddExtraAddress();
  const form = useForm({
    resolver: zodResolver(createExtraAddressSchema(existingAddresses)),
    defaultValues: { address: '' },
  });

  const submitForm = form.handleSubmit(({ address }) => {
    if (addition.isPending) return;
    addition.mutate(address, {
      onSuccess: () => {
        onClose();
        form.reset();
      },
    });
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('settings.extraAddresses.add')}
      onClose={onClose}
      footer={
        <Button label={t('common.actions.add')} isBusy={addition.isPending} onPress={submitForm} />
      }>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="address"
        label={t('settings.extraAddresses.field')}
        placeholder={t('settings.extraAddresses.placeholder')}
        errorMessage={addition.error ? getErrorMessage(addition.error) : undefined}
        autoFocus
        autoComplete="email"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
