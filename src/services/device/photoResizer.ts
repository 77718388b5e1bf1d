import type { FilePath } from './fileStore';

export type PhotoResizer = {
  /** Returns a JPEG copy with a long edge of at most `maxLongEdgePixels`. The file at `path` is unchanged. */
  readResizedBase64(path: FilePath, maxLongEdgePixels: number): Promise<string>;
};
