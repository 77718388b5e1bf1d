import type { FilePath, FileStore } from '../../src/services/device/fileStore';
import type { SharedFileType, ShareSheet } from '../../src/services/device/shareSheet';

export type FakeShareSheet = ShareSheet & {
  sharedFiles: { path: FilePath; fileType: SharedFileType; bytes: Uint8Array }[];
  sharedTexts: string[];
};

export function createFakeShareSheet(fileStore: FileStore): FakeShareSheet {
  return {
    sharedFiles: [],
    sharedTexts: [],
    async shareFile(path, fileType) {
      this.sharedFiles.push({ path, fileType, bytes: await fileStore.readBytes(path) });
    },
    async shareText(text) {
      this.sharedTexts.push(text);
    },
  };
}
