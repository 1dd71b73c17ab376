/** The localStorage keys of the browser stand-ins. Tests and the browser console may set them. */
export const STORAGE_KEYS = {
  apiUrl: 'dev.apiUrl',
  /** A `CameraPermissionStatus`; `denied` and `blocked` survive a permission request. */
  cameraPermission: 'dev.cameraPermission',
  token: 'dev.token',
};

/** The IndexedDB database that holds photo files as blobs, by file name. */
export const PHOTO_DATABASE = { name: 'asfound-photos', storeName: 'files' };
