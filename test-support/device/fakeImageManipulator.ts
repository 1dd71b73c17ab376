import { File, Paths } from 'expo-file-system';
import type { SaveOptions } from 'expo-image-manipulator';

import type { ImageSize } from '../../src/utils/imageSize';

/**
 * Replaces expo-image-manipulator, which ships no Jest mock.
 * An image file holds the JSON of its upright size and, once saved, its format.
 */
export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const nativeObjects = new Set<object>();
let fileCount = 0;

function createNativeObject<Members extends object>(members: Members) {
  nativeObjects.add(members);
  return Object.assign(members, { release: () => nativeObjects.delete(members) });
}

export function countUnreleasedObjects(): number {
  return nativeObjects.size;
}

export function writeImageFile(content: ImageSize & Pick<SaveOptions, 'format'>): File {
  fileCount += 1;
  const file = new File(Paths.cache, `image-${fileCount}`);
  file.write(JSON.stringify(content));
  return file;
}

function createImageRef({ width, height }: ImageSize) {
  return createNativeObject({
    width,
    height,
    async saveAsync({ format }: SaveOptions) {
      return { uri: writeImageFile({ width, height, format }).uri, width, height };
    },
  });
}

export const ImageManipulator = {
  manipulate: jest.fn((source: string | ImageSize) => {
    let targetSize: ImageSize | undefined;
    return createNativeObject({
      resize(size: ImageSize) {
        targetSize = size;
        return this;
      },
      async renderAsync() {
        const sourceSize = typeof source === 'string' ? await new File(source).json() : source;
        return createImageRef(targetSize ?? sourceSize);
      },
    });
  }),
};
