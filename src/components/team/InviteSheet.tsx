import { AddSeatPrompt } from './AddSeatPrompt';
import { useTranslation } from '../../contexts/LanguageContext';
import { useInvitationForm } from '../../hooks/useInvitationForm';
import type { TeamResponse } from '../../types/api';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { EMAIL_INPUT_PROPS } from '../common/TextField';

interface InviteSheetProps {
  team: TeamResponse;
  isVisible: boolean;
  onClose: () => void;
  onOpenPlans: () => void;
}

export function InviteSheet({ team, isVisible, onClose, onOpenPlans }: InviteSheetProps) {
  const { t } = useTranslation();
  const { control, submitForm, clearError, isSending, isSeatLimitReached, errorMessage } =
    useInvitationForm(onClose);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('team.invite.title')}
      onClose={onClose}
      onClosed={clearError}
      footer={
        isSeatLimitReached ? (
          <AddSeatPrompt team={team} onSeatAdded={submitForm} onOpenPlans={onOpenPlans} />
        ) : (
          <Button label={t('team.invite.submit')} isBusy={isSending} onPress={submitForm} />
        )
      }>
      <Text color="muted">{t('team.invite.message')}</Text>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('team.invite.field')}
        placeholder={t('team.invite.placeholder')}
        errorMessage={errorMessage}
        autoFocus
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
