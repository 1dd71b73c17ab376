import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { encodeImage, withDecodedImage } from './imageEncoding';
import { JPEG_QUALITY, THUMBNAIL_EDGE_PX } from '../../constants/images';
import { MAX_PHOTO_EDGE_PX } from '../../constants/limits';
import type { PhotoFileStore, StoredPhoto } from '../../types/appServices';
import type { ImageSize } from '../../utils/imageSize';
import { getPhotoFileNames } from '../../utils/photoFileNames';
import { createSerialQueue } from '../../utils/serialQueue';

async function writeJpeg(image: ImageRef, maxEdgePx: number, file: File): Promise<ImageSize> {
  const { uri, width, height } = await encodeImage(image, maxEdgePx, {
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  await new File(uri).move(file, { overwrite: true });
  return { width, height };
}

export function createPhotoFileStore(): PhotoFileStore {
  // Not the cache directory, which the system purges when storage runs low.
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  const getFile = (fileName: string) => new File(directory, fileName);

  // Decoding a library selection of 20 photos at once would exhaust the phone's memory.
  const enqueueTask = createSerialQueue();

  /** Synchronous, so that two calls for one photo cannot overlap. */
  function moveSource(sourceUri: string, photoId: string): File {
    const cachedFile = new File(sourceUri);
    const retainedFile = getFile(`${photoId}.source${cachedFile.extension}`);
    if (cachedFile.exists) cachedFile.moveSync(retainedFile, { overwrite: true });
    return retainedFile;
  }

  async function savePhoto(sourceUri: string, photoId: string): Promise<StoredPhoto> {
    const fileNames = getPhotoFileNames(photoId);
    const photoFile = getFile(fileNames.fileName);
    // photoFile is written last, so its presence means that an earlier call completed.
    if (photoFile.exists) {
      return withDecodedImage(photoFile.uri, async ({ width, height }) => ({
        ...fileNames,
        width,
        height,
      }));
    }

    const sourceFile = moveSource(sourceUri, photoId);
    const size = await withDecodedImage(sourceFile.uri, async (image) => {
      await writeJpeg(image, THUMBNAIL_EDGE_PX, getFile(fileNames.thumbnailFileName));
      return writeJpeg(image, MAX_PHOTO_EDGE_PX, photoFile);
    });
    sourceFile.delete();
    return { ...fileNames, ...size };
  }

  return {
    retainSource: async (sourceUri, photoId) => void moveSource(sourceUri, photoId),
    savePhoto: (sourceUri, photoId) => enqueueTask(() => savePhoto(sourceUri, photoId)),
    async downloadFile(url, fileName) {
      // Android streams into the destination, so an interrupted download leaves a partial file.
      const temporaryFile = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()));
      await temporaryFile.move(getFile(fileName), { overwrite: true });
    },
    getUri: (fileName) => getFile(fileName).uri,
    hasFile: (fileName) => getFile(fileName).exists,
    listFileNames: () => directory.list().map((entry) => entry.name),
    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
    getUploadPart: getFile,
  };
}
