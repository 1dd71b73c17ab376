import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { FakeBilling } from './billing.fake';
import { loadBrowserServices } from './browser/browserServices';
import { STORAGE_KEYS } from './browser/storageKeys';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/device/deviceServices';
import type { AppServices, DeviceServices } from '../src/types/appServices';

const API_PORT = 8000;

/** The API runs on the computer that serves the bundle, which a phone reaches by its LAN address. */
function getApiUrl(bundlerUrl: string): string {
  return `http://${new URL(bundlerUrl).hostname}:${API_PORT}`;
}

function registerApp(apiUrl: string, deviceServices: DeviceServices): void {
  const services: AppServices = {
    ...deviceServices,
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    billing: new FakeBilling(AsyncStorage, process.env.EXPO_PUBLIC_BILLING_MODE),
  };
  registerRootComponent(() => createElement(App, { services }));
}

if (Platform.OS === 'web') {
  const apiUrl = localStorage.getItem(STORAGE_KEYS.apiUrl) ?? getApiUrl(location.href);
  void loadBrowserServices().then((browserServices) => registerApp(apiUrl, browserServices));
} else {
  const apiUrl = getApiUrl(`http://${Constants.expoConfig?.hostUri}`);
  registerApp(apiUrl, createDeviceServices(apiUrl));
}
