import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';
import { useSession } from '../contexts/SessionContext';
import { useTheme } from '../contexts/ThemeContext';

interface RootNavigatorProps {
  onReady: () => void;
}

export function RootNavigator({ onReady }: RootNavigatorProps) {
  const { status } = useSession();
  const { colorScheme, colors } = useTheme();
  if (status === 'loading') return null;

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      {status === 'signedIn' ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
