import type { FilePath } from '../device/fileStore';
import type { SharedFileType } from '../device/shareSheet';

/** `missingPhotoCount` is the number of photos that were left out because their files are gone. */
export type ExportedFile = { path: FilePath; fileType: SharedFileType; missingPhotoCount: number };
export type ExportResult = ExportedFile | 'tooManyPhotos';
