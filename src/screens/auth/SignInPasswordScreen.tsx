import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { SignInIntro } from '../../components/auth/SignInIntro';
import { Button } from '../../components/common/Button';
import { FormField } from '../../components/common/FormField';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useTranslation } from '../../contexts/LanguageContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequestCode, useVerifyCredentials } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';
import { passwordFormSchema } from '../../utils/signIn';

export function SignInPasswordScreen({ navigation, route }: ScreenProps<'SignInPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const verification = useVerifyCredentials();
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  const verifyPassword = handleSubmit(({ password }) => {
    if (!verification.isPending) verification.mutate({ email, password });
  });

  function requestCode() {
    codeRequest.mutate(email, { onSuccess: () => navigation.replace('SignInCode', { email }) });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('auth.title')} />}
      footer={
        <Button label={t('auth.signIn')} isBusy={verification.isPending} onPress={verifyPassword} />
      }>
      <SignInIntro
        icon="key"
        title={t('auth.password.title')}
        message={t('auth.password.message')}
        email={email}
      />
      <FormField
        autoFocus
        secureTextEntry
        control={control}
        name="password"
        label={t('auth.password.label')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        errorMessage={verification.error ? getErrorMessage(verification.error) : undefined}
        onSubmitEditing={() => verifyPassword()}
      />
      <Button
        variant="ghost"
        size="small"
        label={t('auth.password.forgotten')}
        isBusy={codeRequest.isPending}
        onPress={requestCode}
      />
      {codeRequest.error && <InlineError message={getErrorMessage(codeRequest.error)} />}
    </Screen>
  );
}
