import type { FilePath } from './fileStore';

export type FilePicker = {
  /** Copies the file that the user chooses to `outputPath`, unless it is larger than `maxByteCount`. */
  pickFile(outputPath: FilePath, maxByteCount: number): Promise<'saved' | 'canceled' | 'tooLarge'>;
};
