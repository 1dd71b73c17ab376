import { Asset } from 'expo-asset';

import { DEMO_ASSET_IDS } from './demoScenes';
import { fetchBlob } from './imageEncoding';
import type { CapturedPhoto } from '../../src/types/appServices';

const objectUrls = new Map<number, string>();

/** Holds the demo photos in memory, so that the camera stand-ins work offline. */
export async function loadDemoPhotos(): Promise<void> {
  await Promise.all(
    DEMO_ASSET_IDS.map(async (assetId) => {
      const blob = await fetchBlob(Asset.fromModule(assetId).uri);
      objectUrls.set(assetId, URL.createObjectURL(blob));
    })
  );
}

/** Consecutive values of `shotIndex` cycle through `assetIds`. */
export function getDemoPhotoUri(assetIds: number[], shotIndex: number): string {
  const uri = objectUrls.get(assetIds[shotIndex % assetIds.length]);
  if (!uri) throw new Error('getDemoPhotoUri was called before loadDemoPhotos');
  return uri;
}

export function captureDemoPhoto(uri: string): CapturedPhoto {
  return { uri, takenAt: new Date().toISOString(), captureSource: 'camera' };
}
