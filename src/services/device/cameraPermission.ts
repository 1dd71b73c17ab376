import {
  getCameraPermissionsAsync,
  type PermissionResponse,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { CameraPermission, CameraPermissionStatus } from '../../types/appServices';

function convertToStatus(response: PermissionResponse): CameraPermissionStatus {
  return response.granted || response.canAskAgain ? response.status : 'blocked';
}

/** expo-camera and expo-image-picker share this one system permission. */
export const cameraPermission: CameraPermission = {
  getStatus: async () => convertToStatus(await getCameraPermissionsAsync()),
  requestAccess: async () => convertToStatus(await requestCameraPermissionsAsync()),
  openSettings,
};
