import {
  getCameraPermissionsAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { cameraPermission } from './cameraPermission';

jest.mock('expo-image-picker');

function buildResponse(status: PermissionStatus, canAskAgain: boolean) {
  return { status, canAskAgain, granted: status === 'granted', expires: 'never' as const };
}

it.each([
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.GRANTED, false, 'granted'],
  [PermissionStatus.DENIED, true, 'denied'],
  [PermissionStatus.DENIED, false, 'blocked'],
])('getStatus maps %s with canAskAgain=%s to %s', async (status, canAskAgain, expectedStatus) => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue(buildResponse(status, canAskAgain));

  expect(await cameraPermission.getStatus()).toBe(expectedStatus);
});

it('requestAccess returns blocked after a final denial', async () => {
  const response = buildResponse(PermissionStatus.DENIED, false);
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await cameraPermission.requestAccess()).toBe('blocked');
});
