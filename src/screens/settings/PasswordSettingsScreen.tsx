import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormField } from '../../components/common/FormField';
import { IconCircle } from '../../components/common/IconCircle';
import { SettingsFormLayout } from '../../components/settings/SettingsFormLayout';
import { SettingsIntro } from '../../components/settings/SettingsIntro';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useSetPassword } from '../../hooks/useSetPassword';
import { useSettingsSubmission } from '../../hooks/useSettingsSubmission';
import { newPasswordSchema } from '../../utils/settingsSchemas';

export function PasswordSettingsScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '' },
  });
  const submission = useSettingsSubmission(form, useSetPassword(), t('settings.password.saved'));

  return (
    <SettingsFormLayout title={t('settings.password.title')} submission={submission}>
      <SettingsIntro
        illustration={<IconCircle icon="key-outline" size={80} />}
        title={t(`settings.password.${account.hasPassword ? 'isSet' : 'setHeading'}`)}
        message={t('settings.password.explanation')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('settings.password.field')}
        hint={t('settings.password.hint')}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </SettingsFormLayout>
  );
}
