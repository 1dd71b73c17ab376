import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { createInstantStackNavigator } from './instantStackNavigator';
import { renderWithProviders, type RenderOptions } from './renderWithProviders';
import type { RootStackParamList, ScreenProps } from '../src/types/navigation';

type RouteName = keyof RootStackParamList;

function BlankScreen() {
  return null;
}

const BLANK_SCREENS: Record<RouteName, ComponentType> = {
  Welcome: BlankScreen,
  SignInCode: BlankScreen,
  SignInPassword: BlankScreen,
  History: BlankScreen,
  ReportSetup: BlankScreen,
  DraftDetails: BlankScreen,
  ZonesEditor: BlankScreen,
  ZoneCapture: BlankScreen,
  Camera: BlankScreen,
  Review: BlankScreen,
  Signature: BlankScreen,
  ReportDetail: BlankScreen,
  PhotoViewer: BlankScreen,
  PdfViewer: BlankScreen,
  Clients: BlankScreen,
  ClientDetail: BlankScreen,
  ClientForm: BlankScreen,
  Plans: BlankScreen,
  Team: BlankScreen,
  Settings: BlankScreen,
  ProfileSettings: BlankScreen,
  PasswordSettings: BlankScreen,
  CompanySettings: BlankScreen,
  ExtraAddresses: BlankScreen,
  DeleteAccount: BlankScreen,
};

const Stack = createInstantStackNavigator();

/** Renders one screen in a stack, on top of History. Each other route is a blank screen. */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  Screen: ComponentType<ScreenProps<Name>>,
  { params, ...options }: RenderOptions & { params?: RootStackParamList[Name] } = {}
) {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const routes = [...(name === 'History' ? [] : [{ name: 'History' }]), { name, params }];

  const rendered = await renderWithProviders(
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator>
        {Object.entries({ ...BLANK_SCREENS, [name]: Screen }).map(([routeName, component]) => (
          <Stack.Screen key={routeName} name={routeName} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    options
  );

  return {
    ...rendered,
    navigationRef,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    getRouteNames: () => navigationRef.getRootState()?.routes.map((route) => route.name),
  };
}
