import type { FilePicker } from '../../src/services/device/filePicker';
import type { FakeFilePicker } from '../fakes/fakeFilePicker';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Hands the file from the browser's dialog to `fakeFilePicker`. */
export function createBrowserFilePicker(fakeFilePicker: FakeFilePicker): FilePicker {
  return {
    async pickFile(outputPath, maxByteCount) {
      const file = await chooseFile();
      fakeFilePicker.pickedBytes = file ? new Uint8Array(await file.arrayBuffer()) : null;
      return fakeFilePicker.pickFile(outputPath, maxByteCount);
    },
  };
}
