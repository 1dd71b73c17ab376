import { noop } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { IconCircle } from '../../components/common/IconCircle';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TextField } from '../../components/common/TextField';
import { DeletionConsequences } from '../../components/settings/DeletionConsequences';
import { SettingsIntro } from '../../components/settings/SettingsIntro';
import { UnsentReportsWarning } from '../../components/settings/UnsentReportsWarning';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteAccount } from '../../hooks/useAccountMutations';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ScreenProps } from '../../types/navigation';
import { isApiError } from '../../utils/apiError';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { ownWorkspace, switchWorkspace } = useAccount();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteAccount();
  const [typedWord, setTypedWord] = useState('');
  const hasTeamMembers = isApiError(deletion.error, 'team_has_members');

  function deleteAccount() {
    // Success unmounts this screen, which cancels the callbacks of `mutate` but not a promise.
    // A failure is rendered from `deletion.error`.
    deletion
      .mutateAsync()
      .then(
        () => showToast({ message: t('settings.deleteAccount.deleted'), tone: 'success' }),
        noop
      );
  }

  function openOwnTeam() {
    deletion.reset();
    switchWorkspace(ownWorkspace.id);
    navigation.reset({ index: 1, routes: [{ name: 'History' }, { name: 'Team' }] });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.deleteAccount.title')} />}
      footer={
        <>
          {deletion.error && !hasTeamMembers && (
            <InlineError message={getErrorMessage(deletion.error)} />
          )}
          <Button
            variant="danger"
            label={t('settings.deleteAccount.confirm')}
            disabled={typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
            isBusy={deletion.isPending}
            onPress={deleteAccount}
          />
        </>
      }>
      <UnsentReportsWarning message={t('settings.deleteAccount.unsentWarning')} />
      <SettingsIntro
        illustration={<IconCircle icon="warning-outline" tone="danger" size={80} />}
        title={t('settings.deleteAccount.heading')}
        message={t('settings.deleteAccount.explanation')}
      />
      <DeletionConsequences />
      <TextField
        label={t('settings.deleteAccount.field', { word: CONFIRMATION_WORD })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ConfirmSheet
        isVisible={hasTeamMembers}
        variant="primary"
        title={t('settings.deleteAccount.hasMembersTitle')}
        message={t('settings.deleteAccount.hasMembersMessage')}
        confirmLabel={t('settings.deleteAccount.openTeam')}
        onConfirm={openOwnTeam}
        onClose={deletion.reset}
      />
    </Screen>
  );
}
