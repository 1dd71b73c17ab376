import { JPEG_QUALITY } from '../../src/constants/images';
import { fitImageSize, type ImageSize } from '../../src/utils/imageSize';

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download failed with status=${response.status}`);
  return response.blob();
}

/** `createImageBitmap` applies the EXIF orientation. */
export async function encodeImage(
  source: Blob,
  maxEdgePx: number,
  type: 'image/jpeg' | 'image/png'
): Promise<{ blob: Blob; size: ImageSize }> {
  const bitmap = await createImageBitmap(source);
  const size = fitImageSize(bitmap, maxEdgePx);
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  return { blob: await canvas.convertToBlob({ type, quality: JPEG_QUALITY }), size };
}
