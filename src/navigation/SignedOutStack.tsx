import { Stack, useScreenOptions } from './stack';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInPasswordScreen } from '../screens/auth/SignInPasswordScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';

export function SignedOutStack() {
  const screenOptions = useScreenOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="SignInPassword" component={SignInPasswordScreen} />
    </Stack.Navigator>
  );
}
