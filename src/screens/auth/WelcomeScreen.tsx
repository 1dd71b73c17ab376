import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeHero } from '../../components/auth/WelcomeHero';
import { Button } from '../../components/common/Button';
import { FormField } from '../../components/common/FormField';
import { Text } from '../../components/common/Text';
import { EMAIL_INPUT_PROPS } from '../../components/common/TextField';
import { useTranslation } from '../../contexts/LanguageContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequestCode } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';
import { emailFormSchema } from '../../utils/validation';

// Keeps Continue visible between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 124;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const requestCode = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  });
  const openPasswordScreen = handleSubmit(({ email }) =>
    navigation.navigate('SignInPassword', { email })
  );

  return (
    <View className="flex-1 bg-surface">
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
        <WelcomeHero />
        <View className="px-6 pb-4 pt-6">
          <Text role="heading" variant="title">
            {t('auth.welcome.title')}
          </Text>
          <Text color="muted" className="mt-2">
            {t('auth.welcome.message')}
          </Text>
          <FormField
            {...EMAIL_INPUT_PROPS}
            control={control}
            name="email"
            label={t('auth.welcome.email')}
            placeholder={t('auth.welcome.emailPlaceholder')}
            autoComplete="email"
            returnKeyType="go"
            errorMessage={codeRequest.error ? getErrorMessage(codeRequest.error) : undefined}
            onSubmitEditing={() => requestCode()}
            className="my-4"
          />
          <Button
            label={t('common.actions.continue')}
            isBusy={codeRequest.isPending}
            onPress={requestCode}
          />
          <Button
            variant="ghost"
            size="small"
            label={t('auth.usePassword')}
            onPress={openPasswordScreen}
            className="mt-1"
          />
          <Text variant="caption" color="muted" className="text-center">
            {t('auth.welcome.assurances')}
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
