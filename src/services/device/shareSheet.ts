import type { FilePath } from './fileStore';

export type SharedFileType = 'csv' | 'ics' | 'pdf' | 'zip';

/** Each method resolves when the sheet closes. The platforms do not report whether a file was saved. */
export type ShareSheet = {
  shareFile(path: FilePath, fileType: SharedFileType): Promise<void>;
  shareText(text: string): Promise<void>;
};
