import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { IconCircle } from '../../components/common/IconCircle';
import { SettingsIntro } from '../../components/settings/SettingsIntro';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useSetPassword } from '../../hooks/useAccountMutations';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { newPasswordSchema } from '../../utils/settingsSchemas';

export function PasswordSettingsScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmission(form, useSetPassword(), t('settings.password.saved'));

  return (
    <FormScreen title={t('settings.password.title')} submission={submission}>
      <SettingsIntro
        illustration={<IconCircle icon="key-outline" size={80} />}
        title={t(`settings.password.${account.hasPassword ? 'isSet' : 'setHeading'}`)}
        message={t(
          `settings.password.${account.hasPassword ? 'changeExplanation' : 'explanation'}`
        )}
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
    </FormScreen>
  );
}
