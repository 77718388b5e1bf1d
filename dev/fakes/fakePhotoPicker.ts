import type { FileStore } from '../../src/services/device/fileStore';
import type { PhotoPicker } from '../../src/services/device/photoPicker';
import { SAMPLE_PHOTO_BYTES } from '../samples/support/samplePhoto';

export type FakePhotoPicker = PhotoPicker & {
  isCameraDenied: boolean;
  isCanceled: boolean;
  hasPendingPhoto: boolean;
};

/** Saves the sample receipt photo without showing a picker. */
export function createFakePhotoPicker(fileStore: FileStore): FakePhotoPicker {
  return {
    isCameraDenied: false,
    isCanceled: false,
    hasPendingPhoto: false,
    async pickPhoto(source, outputPath) {
      if (source === 'camera' && this.isCameraDenied) return 'denied';
      if (this.isCanceled) return 'canceled';
      fileStore.writeFile(outputPath, SAMPLE_PHOTO_BYTES);
      return 'saved';
    },
    async recoverPhoto(outputPath) {
      if (!this.hasPendingPhoto) return 'unavailable';
      this.hasPendingPhoto = false;
      fileStore.writeFile(outputPath, SAMPLE_PHOTO_BYTES);
      return 'saved';
    },
  };
}
