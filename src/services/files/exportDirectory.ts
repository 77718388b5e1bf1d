import type { FilePath } from '../device/fileStore';

/** Files for the share sheet live in the cache, where the system reclaims them. */
export function getExportPath(fileName: string): FilePath {
  return `cache/exports/${fileName}`;
}
