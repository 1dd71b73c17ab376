import { useState } from 'react';
import { View } from 'react-native';

import { CodeField } from '../../components/auth/CodeField';
import { SignInIntro } from '../../components/auth/SignInIntro';
import { Button } from '../../components/common/Button';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SIGN_IN_CODE_LENGTH } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequestCode, useVerifyCredentials } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';
import { ApiError } from '../../utils/apiError';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const verification = useVerifyCredentials();
  const codeRequest = useRequestCode();
  const [code, setCode] = useState('');
  const error = verification.error ?? codeRequest.error;

  function verifyCode(enteredCode: string) {
    verification.mutate(
      { email, code: enteredCode },
      {
        onError: (verificationError) => {
          // After a network failure the code may be correct, so it stays for a retry.
          if (verificationError instanceof ApiError) setCode('');
        },
      }
    );
  }

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode(nextCode);
  }

  function requestNewCode() {
    setCode('');
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: () => showToast({ message: t('auth.code.resent'), tone: 'success' }),
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('auth.title')} />}
      footer={
        <Button
          label={t('auth.signIn')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }>
      <SignInIntro
        icon="mail-unread"
        title={t('auth.code.title')}
        message={t('auth.code.message')}
        email={email}
      />
      <CodeField code={code} hasError={verification.isError} onCodeChange={changeCode} />
      {error && <InlineError message={getErrorMessage(error)} />}
      <View>
        <Button
          variant="ghost"
          size="small"
          icon="refresh"
          label={t('auth.code.resend')}
          isBusy={codeRequest.isPending}
          onPress={requestNewCode}
        />
        <Button
          variant="ghost"
          size="small"
          icon="key-outline"
          label={t('auth.usePassword')}
          onPress={() => navigation.replace('SignInPassword', { email })}
        />
      </View>
    </Screen>
  );
}
