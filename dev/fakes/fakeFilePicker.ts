import type { FilePicker } from '../../src/services/device/filePicker';
import type { FileStore } from '../../src/services/device/fileStore';

export type FakeFilePicker = FilePicker & {
  /** The content of the file that the user chooses; null cancels. */
  pickedBytes: Uint8Array | null;
};

export function createFakeFilePicker(fileStore: FileStore): FakeFilePicker {
  return {
    pickedBytes: null,
    async pickFile(outputPath, maxByteCount) {
      if (!this.pickedBytes) return 'canceled';
      if (this.pickedBytes.length > maxByteCount) return 'tooLarge';
      fileStore.writeFile(outputPath, this.pickedBytes);
      return 'saved';
    },
  };
}
