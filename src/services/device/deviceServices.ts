import { openURL } from 'expo-linking';

import { cameraPermission } from './cameraPermission';
import { CameraPreview } from './CameraPreview';
import { clearFileCache } from './fileCache';
import { haptics } from './haptics';
import { createNetworkMonitor } from './networkMonitor';
import { pdfSharing } from './pdfSharing';
import { createPhotoFileStore } from './photoFileStore';
import { photoPicker } from './photoPicker';
import { tokenStore } from './tokenStore';
import type { DeviceServices } from '../../types/appServices';

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    tokenStore,
    photoFileStore: createPhotoFileStore(),
    photoPicker,
    cameraPermission,
    pdfSharing,
    network: createNetworkMonitor(apiUrl),
    haptics,
    links: {
      async openUrl(url) {
        await openURL(url);
      },
    },
    CameraPreview,
    clearFileCache,
  };
}
