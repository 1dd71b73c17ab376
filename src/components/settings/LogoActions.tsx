import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useDeleteLogo, useUploadLogo } from '../../hooks/useWorkspaceSettings';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

interface LogoActionsProps {
  hasLogo: boolean;
}

export function LogoActions({ hasLogo }: LogoActionsProps) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const showErrorToast = useErrorToast();
  const upload = useUploadLogo();
  const deletion = useDeleteLogo();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  async function replaceLogo() {
    const logo = await photoPicker
      .pickLogo()
      .catch(() => showToast({ message: t('errors.api.invalid_image'), tone: 'error' }));
    if (!logo) return;

    upload.mutate(logo, {
      onSuccess: () => showToast({ message: t('settings.company.logoSaved'), tone: 'success' }),
      onError: showErrorToast,
    });
  }

  function closeConfirmation() {
    setIsConfirmingRemoval(false);
    deletion.reset();
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        size="small"
        icon="image-outline"
        label={t(hasLogo ? 'settings.company.replaceLogo' : 'settings.company.addLogo')}
        isBusy={upload.isPending}
        onPress={replaceLogo}
        className="flex-1"
      />
      {hasLogo && (
        <IconButton
          icon="trash-outline"
          size={20}
          color="danger"
          label={t('settings.company.removeLogo')}
          onPress={() => setIsConfirmingRemoval(true)}
          className="bg-danger-tint"
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        title={t('settings.company.removeLogoTitle')}
        message={t('settings.company.removeLogoMessage')}
        confirmLabel={t('settings.company.confirmRemoval')}
        isBusy={deletion.isPending}
        errorMessage={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      />
    </View>
  );
}
