import type { FilePath } from './fileStore';

export type PhotoSource = 'camera' | 'library';
export type PickPhotoResult = 'saved' | 'canceled' | 'denied';

export type PhotoPicker = {
  /**
   * Writes the chosen photo to `outputPath` as a JPEG without metadata, with a long edge of at most
   * PHOTO_LONG_EDGE_PIXELS. Only the camera needs a permission and can be `denied`.
   */
  pickPhoto(source: PhotoSource, outputPath: FilePath): Promise<PickPhotoResult>;
};
