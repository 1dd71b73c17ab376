import { DemoCameraPreview } from './DemoCameraPreview';
import { loadDemoPhotos } from './demoPhotos';
import { fetchBlob } from './imageEncoding';
import { loadPhotoFileStore } from './photoFileStore';
import { photoPicker } from './photoPicker';
import { STORAGE_KEYS } from './storageKeys';
import type {
  CameraPermission,
  CameraPermissionStatus,
  DeviceServices,
  NetworkMonitor,
  PdfSharing,
  TokenStore,
} from '../../src/types/appServices';

const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(STORAGE_KEYS.token),
  setToken: async (token) => localStorage.setItem(STORAGE_KEYS.token, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
};

function readPermissionStatus(): CameraPermissionStatus {
  const storedStatus = localStorage.getItem(STORAGE_KEYS.cameraPermission);
  return (storedStatus ?? 'undetermined') as CameraPermissionStatus;
}

function grantPermission(): void {
  localStorage.setItem(STORAGE_KEYS.cameraPermission, 'granted');
}

const cameraPermission: CameraPermission = {
  getStatus: async () => readPermissionStatus(),
  async requestAccess() {
    if (readPermissionStatus() === 'undetermined') grantPermission();
    return readPermissionStatus();
  },
  // Simulates granting access in the system settings and returning to the foreground.
  async openSettings() {
    grantPermission();
    document.dispatchEvent(new Event('visibilitychange'));
  },
};

const pdfSharing: PdfSharing = {
  async sharePdf(url, fileName) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(await fetchBlob(url));
    anchor.download = fileName;
    anchor.click();
  },
};

const network: NetworkMonitor = {
  addListener(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

export async function loadBrowserServices(): Promise<DeviceServices> {
  const [photoFileStore] = await Promise.all([loadPhotoFileStore(), loadDemoPhotos()]);

  return {
    tokenStore,
    photoFileStore,
    photoPicker,
    cameraPermission,
    pdfSharing,
    network,
    haptics: { playImpact: () => undefined, playSuccess: () => undefined },
    links: { openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
    CameraPreview: DemoCameraPreview,
    clearFileCache: async () => {},
  };
}
