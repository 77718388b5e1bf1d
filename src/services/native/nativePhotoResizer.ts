import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { fitPhotoSize } from '../../utils/receipts/photoSize';
import type { PhotoResizer } from '../device/photoResizer';
import { getNativeFile } from './nativeFileStore';

const JPEG_QUALITY = 0.7;

/** Writes a resized copy to the cache and returns its URI. Only pixels are encoded, so it has no EXIF or GPS data. */
export async function writeResizedJpeg(sourceUri: string, maxLongEdgePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let originalImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    // A rendered image has its EXIF orientation applied, which the size reported by the picker may not.
    originalImage = await context.renderAsync();
    resizedImage = await context.resize(fitPhotoSize(originalImage, maxLongEdgePixels)).renderAsync();
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // Each holds a native bitmap that would otherwise remain until garbage collection.
    context.release();
    originalImage?.release();
    resizedImage?.release();
  }
}

export const nativePhotoResizer: PhotoResizer = {
  async readResizedBase64(path, maxLongEdgePixels) {
    const resizedFile = new File(await writeResizedJpeg(getNativeFile(path).uri, maxLongEdgePixels));
    try {
      return await resizedFile.base64();
    } finally {
      resizedFile.delete();
    }
  },
};
