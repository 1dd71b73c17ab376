import { File, Paths } from 'expo-file-system';

import { createPhotoFileStore } from './photoFileStore';
import {
  countUnreleasedObjects,
  ImageManipulator,
  writeImageFile,
} from '../../../test-support/device/fakeImageManipulator';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../test-support/device/fakeImageManipulator')
);

const CAMERA_SIZE = { width: 4032, height: 3024 };
const store = createPhotoFileStore();

function writeCorruptFile(): File {
  const file = new File(Paths.cache, 'corrupt.heic');
  file.write('not an image');
  return file;
}

afterEach(async () => {
  await Promise.all(store.listFileNames().map(store.deleteFile));
  ImageManipulator.manipulate.mockClear();
});

describe('savePhoto', () => {
  it.each([
    ['landscape', CAMERA_SIZE, { width: 2048, height: 1536 }],
    ['portrait', { width: 3024, height: 4032 }, { width: 1536, height: 2048 }],
  ])('limits the long edge of a %s photo to 2048 px', async (_, sourceSize, expectedSize) => {
    const photo = await store.savePhoto(writeImageFile(sourceSize).uri, 'id');

    expect(photo).toMatchObject(expectedSize);
  });

  it('re-encodes a small image as a JPEG without upscaling it', async () => {
    const sourceFile = writeImageFile({ width: 640, height: 480 });

    const { fileName } = await store.savePhoto(sourceFile.uri, 'id');

    const content = await new File(store.getUri(fileName)).json();
    expect(content).toEqual({ width: 640, height: 480, format: 'jpeg' });
  });

  it('stores a thumbnail', async () => {
    const { thumbnailFileName } = await store.savePhoto(writeImageFile(CAMERA_SIZE).uri, 'id');

    const content = await new File(store.getUri(thumbnailFileName)).json();
    expect(content).toEqual({ width: 480, height: 360, format: 'jpeg' });
  });

  it('returns a file name relative to the document directory', async () => {
    const { fileName } = await store.savePhoto(writeImageFile(CAMERA_SIZE).uri, 'id');

    expect(new File(Paths.document, 'photos', fileName).exists).toBe(true);
  });

  it('deletes the source file', async () => {
    const sourceFile = writeImageFile(CAMERA_SIZE);

    await store.savePhoto(sourceFile.uri, 'id');

    expect(sourceFile.exists).toBe(false);
    expect(store.listFileNames().sort()).toEqual(['id.jpg', 'id.thumbnail.jpg']);
  });

  it('stores a retained source after the system has purged the cache', async () => {
    const sourceUri = writeImageFile(CAMERA_SIZE).uri;
    await store.retainSource(sourceUri, 'id');
    Paths.cache.list().forEach((entry) => entry.delete());

    const { fileName } = await createPhotoFileStore().savePhoto(sourceUri, 'id');

    expect(store.hasFile(fileName)).toBe(true);
  });

  it('returns the stored photo when an import is repeated after a restart', async () => {
    const sourceUri = writeImageFile(CAMERA_SIZE).uri;
    const storedPhoto = await store.savePhoto(sourceUri, 'id');

    expect(await createPhotoFileStore().savePhoto(sourceUri, 'id')).toEqual(storedPhoto);
  });

  it('releases every native object', async () => {
    await store.savePhoto(writeImageFile(CAMERA_SIZE).uri, 'id');

    expect(countUnreleasedObjects()).toBe(0);
  });

  it('releases every native object when the disk is full', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(store.savePhoto(writeImageFile(CAMERA_SIZE).uri, 'id')).rejects.toThrow('ENOSPC');

    expect(countUnreleasedObjects()).toBe(0);
  });

  it('decodes a photo only after the previous one is encoded', async () => {
    const firstUri = writeImageFile(CAMERA_SIZE).uri;
    const secondUri = writeImageFile(CAMERA_SIZE).uri;

    await Promise.all([store.savePhoto(firstUri, 'first'), store.savePhoto(secondUri, 'second')]);

    const imageRef = expect.objectContaining(CAMERA_SIZE);
    const sources = ImageManipulator.manipulate.mock.calls.flat();
    expect(sources).toEqual(
      ['first', 'second'].flatMap((photoId) => [
        expect.stringContaining(photoId),
        imageRef,
        imageRef,
      ])
    );
  });

  it('stores the next photo after a corrupt one', async () => {
    const results = await Promise.allSettled([
      store.savePhoto(writeCorruptFile().uri, 'corrupt'),
      store.savePhoto(writeImageFile(CAMERA_SIZE).uri, 'valid'),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('downloadFile', () => {
  it('replaces an existing file', async () => {
    await store.downloadFile('https://example.com/first', 'earlier.jpg');

    await store.downloadFile('https://example.com/second', 'earlier.jpg');

    expect(await store.getUploadPart('earlier.jpg').text()).toContain('/second');
  });

  it('leaves no file when the download is interrupted', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      new File(destination.uri).write('partial');
      throw new Error('Connection reset');
    });

    await expect(store.downloadFile('https://example.com/photo', 'earlier.jpg')).rejects.toThrow();

    expect(store.hasFile('earlier.jpg')).toBe(false);
  });
});

it('deleteFile succeeds when the file does not exist', async () => {
  await expect(store.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

it('getUploadPart returns the File class that expo/fetch can encode', () => {
  expect(store.getUploadPart('id.jpg')).toBeInstanceOf(File);
});
