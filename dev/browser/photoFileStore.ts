import { createStore, del, entries, set } from 'idb-keyval';

import { encodeImage, fetchBlob } from './imageEncoding';
import { PHOTO_DATABASE } from './storageKeys';
import { THUMBNAIL_EDGE_PX } from '../../src/constants/images';
import { MAX_PHOTO_EDGE_PX } from '../../src/constants/limits';
import type { PhotoFileStore, StoredPhoto } from '../../src/types/appServices';
import { getPhotoFileNames } from '../../src/utils/photoFileNames';
import { createSerialQueue } from '../../src/utils/serialQueue';

function openFile(blob: Blob) {
  return { blob, uri: URL.createObjectURL(blob) };
}

/** Keeps files in IndexedDB, and a handle to each in memory for the synchronous methods. */
export async function loadPhotoFileStore(): Promise<PhotoFileStore> {
  const objectStore = createStore(PHOTO_DATABASE.name, PHOTO_DATABASE.storeName);
  const storedEntries = await entries<string, Blob>(objectStore);
  const files = new Map(storedEntries.map(([fileName, blob]) => [fileName, openFile(blob)]));
  const enqueueTask = createSerialQueue();

  async function writeFile(fileName: string, blob: Blob): Promise<void> {
    await set(fileName, blob, objectStore);
    files.set(fileName, openFile(blob));
  }

  async function savePhoto(sourceUri: string, photoId: string): Promise<StoredPhoto> {
    const fileNames = getPhotoFileNames(photoId);
    const photo = await encodeImage(await fetchBlob(sourceUri), MAX_PHOTO_EDGE_PX, 'image/jpeg');
    const thumbnail = await encodeImage(photo.blob, THUMBNAIL_EDGE_PX, 'image/jpeg');
    await writeFile(fileNames.fileName, photo.blob);
    await writeFile(fileNames.thumbnailFileName, thumbnail.blob);
    return { ...fileNames, ...photo.size };
  }

  return {
    // A source is an object URL, which a reload revokes.
    retainSource: async () => {},
    savePhoto: (sourceUri, photoId) => enqueueTask(() => savePhoto(sourceUri, photoId)),
    downloadFile: async (url, fileName) => writeFile(fileName, await fetchBlob(url)),
    getUri: (fileName) => files.get(fileName)?.uri ?? '',
    hasFile: (fileName) => files.has(fileName),
    listFileNames: () => [...files.keys()],
    async deleteFile(fileName) {
      await del(fileName, objectStore);
      files.delete(fileName);
    },
    getUploadPart(fileName) {
      const file = files.get(fileName);
      if (!file) throw new Error(`No stored file has fileName=${fileName}`);
      return file.blob;
    },
  };
}
