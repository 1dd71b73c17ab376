import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';

import { fitImageSize } from '../../utils/imageSize';

// A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  processImage: (image: ImageRef) => Promise<Result>
): Promise<Result> {
  const image = await context.renderAsync().finally(() => context.release());
  return processImage(image).finally(() => image.release());
}

/** Decodes `uri`, HEIC included, with its EXIF orientation applied to the pixels. */
export function withDecodedImage<Result>(
  uri: string,
  processImage: (image: ImageRef) => Promise<Result>
): Promise<Result> {
  return withRenderedImage(ImageManipulator.manipulate(uri), processImage);
}

/** Writes `image`, scaled down to `maxEdgePx` and without metadata, to the cache directory. */
export function encodeImage(
  image: ImageRef,
  maxEdgePx: number,
  saveOptions: SaveOptions
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(image).resize(fitImageSize(image, maxEdgePx));
  return withRenderedImage(context, (resizedImage) => resizedImage.saveAsync(saveOptions));
}
