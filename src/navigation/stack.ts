import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from '../types/navigation';

export const Stack = createStackNavigator<RootStackParamList>();

export function useScreenOptions(
  animation: StackNavigationOptions['animation'] = 'default'
): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    title: 'Asfound',
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'none' : animation,
  };
}
