import type { FileStore } from '../../src/services/device/fileStore';
import type { PhotoResizer } from '../../src/services/device/photoResizer';

/** Returns the photo at its stored size. */
export function createFakePhotoResizer(fileStore: FileStore): PhotoResizer {
  return { readResizedBase64: (path) => fileStore.readBase64(path) };
}
