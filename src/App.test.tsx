import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { createFakeServices } from '../test-support';
import { AppProviders } from './components/common/AppProviders';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function CrashingScreen(): never {
  throw new Error('render failed');
}

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

it('hides the splash screen at the first screen', async () => {
  await render(<App services={createFakeServices()} />);

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('hides the splash screen when the stored language cannot be read', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('disk I/O error'));

  await render(<App services={createFakeServices()} />);

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

it('hides the splash screen when the first render throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  await render(
    <AppProviders services={createFakeServices()} initialLanguage="en">
      <CrashingScreen />
    </AppProviders>
  );

  expect(SplashScreen.hide).toHaveBeenCalled();
});
