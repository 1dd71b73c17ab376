import { captureDemoPhoto, getDemoPhotoUri } from './demoPhotos';
import { DEMO_ASSET_IDS } from './demoScenes';
import { encodeImage } from './imageEncoding';
import { LOGO_EDGE_PX } from '../../src/constants/images';
import type { PhotoPicker } from '../../src/types/appServices';

function chooseImageFiles(maxFileCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxFileCount > 1;

  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxFileCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

let shotCount = 0;

export const photoPicker: PhotoPicker = {
  pickFromCamera: async () => [captureDemoPhoto(getDemoPhotoUri(DEMO_ASSET_IDS, shotCount++))],

  async pickFromLibrary(maxPhotoCount) {
    const files = await chooseImageFiles(maxPhotoCount);
    return files.map((file) => ({
      uri: URL.createObjectURL(file),
      takenAt: new Date(file.lastModified).toISOString(),
      captureSource: 'library',
    }));
  },

  getPendingPhotos: async () => [],

  async pickLogo() {
    const [file] = await chooseImageFiles(1);
    return file ? (await encodeImage(file, LOGO_EDGE_PX, 'image/png')).blob : null;
  },
};
