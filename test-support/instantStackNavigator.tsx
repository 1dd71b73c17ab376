import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface InstantStackNavigatorProps {
  children: ReactNode;
}

function InstantStackNavigator({ children }: InstantStackNavigatorProps) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });

  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index}>
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

/** The stack's own router without its transitions, whose timers update state outside `act`. */
export const createInstantStackNavigator = createNavigatorFactory(InstantStackNavigator);
