import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Avatar } from '../../components/common/Avatar';
import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { SettingsIntro } from '../../components/settings/SettingsIntro';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useUpdateProfile } from '../../hooks/useAccountMutations';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { profileSchema } from '../../utils/settingsSchemas';

export function ProfileSettingsScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: account.displayName },
  });
  const submission = useFormSubmission(form, useUpdateProfile(), t('settings.profile.saved'));
  const displayName = useWatch({ control: form.control, name: 'displayName' });

  return (
    <FormScreen title={t('settings.profile.title')} submission={submission}>
      <SettingsIntro
        illustration={<Avatar name={displayName.trim() || account.email} size="large" />}
        title={account.email}
        message={t('settings.profile.email')}
      />
      <FormField
        control={form.control}
        name="displayName"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        maxCodePoints={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
}
