import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { API_URL } from './fakeApi';
import { buildCapturedPhoto } from './localReportBuilders';
import { MemoryPhotoFileStore } from './memoryPhotoFileStore';
import { unsupportedBilling } from '../src/services/billing';
import type {
  AppServices,
  CameraPermissionStatus,
  CameraPreviewProps,
  CapturedPhoto,
  TokenStore,
} from '../src/types/appServices';
import { createEmitter } from '../src/utils/emitter';

function FakeCameraPreview({ ref, accessibilityLabel, onReady }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => buildCapturedPhoto() }));
  useEffect(() => onReady(), [onReady]);
  return <View accessibilityLabel={accessibilityLabel} testID="camera-preview" />;
}

function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
}

/** In-memory `AppServices`: the camera is permitted, and each picker returns one photo. */
export function createFakeServices() {
  const networkChanges = createEmitter<boolean | null>();
  return {
    apiUrl: API_URL,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    billing: unsupportedBilling,
    tokenStore: createMemoryTokenStore(),
    photoFileStore: new MemoryPhotoFileStore(),
    photoPicker: {
      pickFromCamera: jest.fn(async () => [buildCapturedPhoto()]),
      pickFromLibrary: jest.fn(async (_maxPhotoCount: number) => [
        buildCapturedPhoto({ captureSource: 'library' }),
      ]),
      getPendingPhotos: jest.fn(async (): Promise<CapturedPhoto[]> => []),
      pickLogo: jest.fn(
        async (): Promise<Blob | null> => new Blob(['logo'], { type: 'image/png' })
      ),
    },
    cameraPermission: {
      getStatus: jest.fn(async (): Promise<CameraPermissionStatus> => 'granted'),
      requestAccess: jest.fn(async (): Promise<CameraPermissionStatus> => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    pdfSharing: { sharePdf: jest.fn(async (_url: string, _fileName: string) => {}) },
    network: { addListener: networkChanges.subscribe, emitChange: networkChanges.emit },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    links: { openUrl: jest.fn(async (_url: string) => {}) },
    CameraPreview: FakeCameraPreview as AppServices['CameraPreview'],
    clearFileCache: jest.fn(async () => {}),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
