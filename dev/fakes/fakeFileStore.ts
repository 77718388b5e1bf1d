import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import type { FilePath, FileStore } from '../../src/services/device/fileStore';

export type FileMap = Map<FilePath, Uint8Array>;
export type FakeFileStore = FileStore & { files: FileMap; isDiskFull: boolean };

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function getDirectoryPrefix(directoryPath: FilePath): string {
  return directoryPath.endsWith('/') ? directoryPath : `${directoryPath}/`;
}

export function createFakeFileStore(files: FileMap = new Map()): FakeFileStore {
  const writeTimestampsMs = new Map<FilePath, number>();

  function getBytes(path: FilePath): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`FakeFileStore: no file at path=${path}`);
    return bytes;
  }

  function assertDiskSpace(path: FilePath): void {
    if (fileStore.isDiskFull)
      throw new Error(`FakeFileStore: ENOSPC, no space left on device for path=${path}`);
  }

  function listPaths(directoryPath: FilePath): FilePath[] {
    return [...files.keys()].filter((path) => path.startsWith(getDirectoryPrefix(directoryPath)));
  }

  const fileStore: FakeFileStore = {
    files,
    isDiskFull: false,
    getUri: (path) => `data:image/jpeg;base64,${fromByteArray(files.get(path) ?? new Uint8Array())}`,
    hasFile: (path) => files.has(path),
    getByteCount: (path) => getBytes(path).length,
    readBytes: async (path) => getBytes(path),
    readBase64: async (path) => fromByteArray(getBytes(path)),
    writeFile(path, content) {
      assertDiskSpace(path);
      files.set(path, typeof content === 'string' ? strToU8(content) : content);
      writeTimestampsMs.set(path, Date.now());
    },
    openReader(path) {
      const bytes = getBytes(path);
      return { readBytes: (offset, byteCount) => bytes.slice(offset, offset + byteCount), close() {} };
    },
    openWriter(path) {
      fileStore.writeFile(path, '');
      const chunks: Uint8Array[] = [];
      return {
        writeBytes(bytes) {
          assertDiskSpace(path);
          chunks.push(bytes.slice());
        },
        close: () => void files.set(path, concatenateChunks(chunks)),
      };
    },
    moveFile(sourcePath, destinationPath) {
      const bytes = getBytes(sourcePath);
      files.delete(sourcePath);
      files.set(destinationPath, bytes);
    },
    deleteFile: (path) => void files.delete(path),
    listFileNames: (directoryPath) =>
      listPaths(directoryPath)
        .map((path) => path.slice(getDirectoryPrefix(directoryPath).length))
        .filter((relativePath) => !relativePath.includes('/')),
    clearDirectory: (directoryPath) => listPaths(directoryPath).forEach((path) => files.delete(path)),
    deleteExpiredFiles(directoryPath, maxAgeMs) {
      for (const path of listPaths(directoryPath)) {
        if (Date.now() - (writeTimestampsMs.get(path) ?? 0) > maxAgeMs) files.delete(path);
      }
    },
    clearCache: () => fileStore.clearDirectory('cache/'),
  };
  return fileStore;
}
