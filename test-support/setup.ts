import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { FakeApi } from './fakeApi';
import { FakeWebSocket } from './fakeWebSocket';

setUpTests();
// A screen's first render loads its modules, which exceeds the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
Object.assign(globalThis, { WebSocket: FakeWebSocket });
// The preset reports version 1000.0, for which React Navigation uses a deprecated API.
const { major, minor, patch } = jest.requireActual('react-native').ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// By default a query notifies its components on a timer, which fires outside `act`.
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));
// A mutation that a test leaves pending reschedules its garbage collection forever.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js')
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

beforeEach(async () => {
  await AsyncStorage.clear();
  FakeWebSocket.instances = [];
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

afterEach(async () => {
  await cleanup();
  FakeApi.dropConnections();
});
