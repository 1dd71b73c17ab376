import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { unsupportedBilling } from './src/services/billing';
import { createDeviceServices } from './src/services/device/deviceServices';
import type { AppServices } from './src/types/appServices';
import { parseUrlSetting } from './src/utils/appSettings';

// Expo inlines a variable only when it is written out as `process.env.EXPO_PUBLIC_NAME`.
const apiUrl = parseUrlSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);

const services: AppServices = {
  ...createDeviceServices(apiUrl),
  apiUrl,
  termsUrl: parseUrlSetting('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
  privacyUrl: parseUrlSetting('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
  billing: unsupportedBilling,
};

registerRootComponent(() => createElement(App, { services }));
