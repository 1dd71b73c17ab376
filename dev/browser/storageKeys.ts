/** The localStorage keys of the browser stand-ins. Tests and the browser console may set them. */
export const STORAGE_KEYS = {
  apiUrl: 'dev.apiUrl',
  /** A `CameraPermissionStatus`; `denied` and `blocked` survive a permission request. */
  cameraPermission: 'dev.cameraPermission',
  token: 'dev.token',
};
