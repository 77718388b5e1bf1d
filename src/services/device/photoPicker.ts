import type { FilePath } from './fileStore';

export type PhotoSource = 'camera' | 'library';
export type PickPhotoResult = 'saved' | 'canceled' | 'denied';
export type RecoverPhotoResult = 'saved' | 'unavailable';

export type PhotoPicker = {
  /**
   * Writes the chosen photo to `outputPath` as a JPEG without metadata, with a long edge of at most
   * PHOTO_LONG_EDGE_PIXELS. Only the camera needs a permission and can be `denied`.
   */
  pickPhoto(source: PhotoSource, outputPath: FilePath): Promise<PickPhotoResult>;
  /**
   * Writes the photo of a pickPhoto call that the system interrupted, as that call would have. Only Android can
   * keep it, and not if it killed the whole process.
   */
  recoverPhoto(outputPath: FilePath): Promise<RecoverPhotoResult>;
};
