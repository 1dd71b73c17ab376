import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { resetCacheDirectory } from './fileCache';
import { encodeImage, withDecodedImage } from './imageEncoding';
import { LOGO_EDGE_PX } from '../../constants/images';
import type { CapturedPhoto, PhotoPicker } from '../../types/appServices';
import { parseExifDate } from '../../utils/exifDate';

function listCapturedPhotos(
  result: ImagePickerResult,
  captureSource: CapturedPhoto['captureSource']
): CapturedPhoto[] {
  return (result.assets ?? []).map(({ uri, exif }) => ({
    uri,
    takenAt: (parseExifDate(exif ?? {}) ?? new Date()).toISOString(),
    captureSource,
  }));
}

export const photoPicker: PhotoPicker = {
  async pickFromCamera() {
    return listCapturedPhotos(await launchCameraAsync({ exif: true }), 'camera');
  },

  async pickFromLibrary(maxPhotoCount) {
    const result = await launchImageLibraryAsync({
      exif: true,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxPhotoCount,
    });
    return listCapturedPhotos(result, 'library');
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) {
      throw new Error(`getPendingResultAsync failed with code=${result.code}: ${result.message}`);
    }
    return listCapturedPhotos(result, 'library');
  },

  async pickLogo() {
    const result = await launchImageLibraryAsync();
    if (result.canceled) return null;

    const [{ uri }] = result.assets;
    const logo = await withDecodedImage(uri, (image) =>
      encodeImage(image, LOGO_EDGE_PX, { format: SaveFormat.PNG })
    ).finally(() => new File(uri).delete());
    const logoFile = new File(resetCacheDirectory('logo'), 'logo.png');
    await new File(logo.uri).move(logoFile);
    return logoFile;
  },
};
