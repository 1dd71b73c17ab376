import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';
import { writeImageFile } from '../../../test-support/device/fakeImageManipulator';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../test-support/device/fakeImageManipulator')
);

const { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } =
  jest.mocked(ImagePicker);

const CURRENT_TIME = '2027-01-09T08:30:00.000Z';
const PHOTO_URI = 'file:///cache/photo.heic';
const CANCELLED_RESULT = { canceled: true, assets: null } as const;

function buildResult(asset: Partial<ImagePicker.ImagePickerAsset> = {}) {
  return { canceled: false as const, assets: [{ uri: PHOTO_URI, width: 1, height: 1, ...asset }] };
}

jest.useFakeTimers({ now: new Date(CURRENT_TIME) });

describe('pickFromCamera', () => {
  it('labels the photo as taken with the camera', async () => {
    launchCameraAsync.mockResolvedValue(buildResult());

    expect(await photoPicker.pickFromCamera()).toEqual([
      { uri: PHOTO_URI, takenAt: CURRENT_TIME, captureSource: 'camera' },
    ]);
  });
});

describe('pickFromLibrary', () => {
  it('requests EXIF data and at most maxPhotoCount photos', async () => {
    launchImageLibraryAsync.mockResolvedValue(buildResult());

    await photoPicker.pickFromLibrary(3);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ exif: true, allowsMultipleSelection: true, selectionLimit: 3 })
    );
  });

  it('dates a photo from its EXIF data', async () => {
    const exif = { DateTimeOriginal: '2026:07:14 18:05:09', OffsetTimeOriginal: '+02:00' };
    launchImageLibraryAsync.mockResolvedValue(buildResult({ exif }));

    expect(await photoPicker.pickFromLibrary(20)).toEqual([
      { uri: PHOTO_URI, takenAt: '2026-07-14T16:05:09.000Z', captureSource: 'library' },
    ]);
  });

  it('uses the current time for a photo without EXIF data', async () => {
    launchImageLibraryAsync.mockResolvedValue(buildResult({ exif: null }));

    expect(await photoPicker.pickFromLibrary(20)).toMatchObject([{ takenAt: CURRENT_TIME }]);
  });

  it('returns no photo when cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await photoPicker.pickFromLibrary(20)).toEqual([]);
  });
});

describe('getPendingPhotos', () => {
  it('returns the photo picked before the app was killed', async () => {
    getPendingResultAsync.mockResolvedValue(buildResult());

    expect(await photoPicker.getPendingPhotos()).toMatchObject([{ uri: PHOTO_URI }]);
  });

  it('returns no photo without a pending result', async () => {
    getPendingResultAsync.mockResolvedValue(null);

    expect(await photoPicker.getPendingPhotos()).toEqual([]);
  });

  it('rejects when the pending result is an error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Unreadable file' });

    await expect(photoPicker.getPendingPhotos()).rejects.toThrow('code=ERR_READ');
  });
});

describe('pickLogo', () => {
  it('scales the image down and encodes it as PNG, which keeps transparency', async () => {
    const { uri } = writeImageFile({ width: 6000, height: 2000 });
    launchImageLibraryAsync.mockResolvedValue(buildResult({ uri }));

    const logo = await photoPicker.pickLogo();

    expect(await logo?.text()).toBe(JSON.stringify({ width: 768, height: 256, format: 'png' }));
  });

  it('returns null when cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await photoPicker.pickLogo()).toBeNull();
  });
});
