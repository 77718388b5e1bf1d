import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type { FilePath, FileStore, FileWriter } from '../device/fileStore';
import { CHUNK_BYTE_COUNT, yieldToEventLoop, type ProgressListener } from './progress';

/** `text` is written as UTF-8; `sourcePath` is copied in chunks. */
export type ZipEntry = { name: string; text: string } | { name: string; sourcePath: FilePath };

async function copyFile(fileStore: FileStore, sourcePath: FilePath, stream: ZipPassThrough): Promise<void> {
  const byteCount = fileStore.getByteCount(sourcePath);
  const reader = fileStore.openReader(sourcePath);
  try {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      stream.push(reader.readBytes(offset, Math.min(CHUNK_BYTE_COUNT, byteCount - offset)));
      await yieldToEventLoop();
    }
  } finally {
    reader.close();
  }
}

function createZipStream(writer: FileWriter): Zip {
  return new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) writer.writeBytes(chunk);
  });
}

/**
 * Streams `entries` to a ZIP at `outputPath`, holding one chunk in memory at a time. Entries are stored without
 * compression, which gains nothing on JPEG data. On failure the partial file is deleted.
 */
export async function writeZipFile(
  fileStore: FileStore,
  outputPath: FilePath,
  entries: readonly ZipEntry[],
  onProgress: ProgressListener,
): Promise<void> {
  const writer = fileStore.openWriter(outputPath);
  let isComplete = false;
  try {
    const zip = createZipStream(writer);
    for (const [index, entry] of entries.entries()) {
      const stream = new ZipPassThrough(entry.name);
      zip.add(stream);
      if ('text' in entry) stream.push(strToU8(entry.text));
      else await copyFile(fileStore, entry.sourcePath, stream);
      stream.push(new Uint8Array(), true);
      onProgress((index + 1) / entries.length);
    }
    zip.end();
    isComplete = true;
  } finally {
    writer.close();
    if (!isComplete) fileStore.deleteFile(outputPath);
  }
}
