import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { FakeWebSocket } from './fakeWebSocket';

setUpTests();
// A screen's first render loads its modules, which exceeds the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
Object.assign(globalThis, { WebSocket: FakeWebSocket });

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
