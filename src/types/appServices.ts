import type { ComponentType, Ref } from 'react';

import type { Billing } from './billing';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** An image as the camera or the library returns it: temporary, in any format, size and orientation. */
export interface CapturedPhoto {
  uri: string;
  /** ISO 8601 in UTC: the EXIF date of a library photo that has one, otherwise the current time. */
  takenAt: string;
  captureSource: 'camera' | 'library';
}

export interface StoredPhoto {
  fileName: string;
  thumbnailFileName: string;
  width: number;
  height: number;
}

/** Persistent image files. Store `fileName`, never a URI: iOS moves the directory on update. */
export interface PhotoFileStore {
  /** Moves the source out of the cache, so that `savePhoto` still finds it after a restart. */
  retainSource(sourceUri: string, photoId: string): Promise<void>;
  /**
   * Stores an upright JPEG with a long edge of at most 2048 px, and its thumbnail.
   * Deletes the source; a repeated call for `photoId` returns the stored photo.
   * Concurrent calls run one at a time and settle in call order.
   */
  savePhoto(sourceUri: string, photoId: string): Promise<StoredPhoto>;
  /** Replaces `fileName`; a failed download leaves no partial file. */
  downloadFile(url: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  hasFile(fileName: string): boolean;
  listFileNames(): string[];
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** The value for `formData.append('file', part)`. */
  getUploadPart(fileName: string): Blob;
}

/** The system camera and library. A cancelled picker gives an empty list, or `null` for the logo. */
export interface PhotoPicker {
  /** Requires the camera permission. */
  pickFromCamera(): Promise<CapturedPhoto[]>;
  pickFromLibrary(maxPhotoCount: number): Promise<CapturedPhoto[]>;
  /** The result of a picker behind which Android killed the app. Call it once at launch. */
  getPendingPhotos(): Promise<CapturedPhoto[]>;
  /** An upload part: a PNG or JPEG within the logo limits. */
  pickLogo(): Promise<Blob | null>;
}

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPermission {
  getStatus(): Promise<CameraPermissionStatus>;
  requestAccess(): Promise<CameraPermissionStatus>;
  openSettings(): Promise<void>;
}

export interface PdfSharing {
  /** Downloads `url` as `fileName` and opens the share sheet. */
  sharePdf(url: string, fileName: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state and each change; `null` is unknown. Returns the unsubscribe function. */
  addListener(listener: (isOnline: boolean | null) => void): () => void;
}

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

export interface Links {
  /** Opens an `https:`, `mailto:` or `tel:` URL; rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
}

export interface CameraPreviewHandle {
  /** Valid after `onReady`. Resolves when the frame is captured, before any resizing. */
  takePhoto(): Promise<CapturedPhoto>;
}

/** The preview fills its parent and takes no children. Mount it only with the permission granted. */
export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  /** The name of the zone being photographed. */
  accessibilityLabel: string;
  isTorchEnabled: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
}

/** What an entry point passes to `<App>`. */
export interface AppServices {
  /** The API's origin and base path, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  billing: Billing;
  tokenStore: TokenStore;
  photoFileStore: PhotoFileStore;
  photoPicker: PhotoPicker;
  cameraPermission: CameraPermission;
  pdfSharing: PdfSharing;
  network: NetworkMonitor;
  haptics: Haptics;
  links: Links;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Deletes the cached server images, the last shared PDF and the last picked logo. */
  clearFileCache(): Promise<void>;
}

export type DeviceServices = Omit<AppServices, 'apiUrl' | 'termsUrl' | 'privacyUrl' | 'billing'>;
