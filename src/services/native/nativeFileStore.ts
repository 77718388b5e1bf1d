import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FilePath, FileStore } from '../device/fileStore';

function splitPath(path: FilePath): (Directory | string)[] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'documents' ? Paths.document : Paths.cache, ...segments];
}

export function getNativeFile(path: FilePath): File {
  return new File(...splitPath(path));
}

function createFile(path: FilePath): File {
  const file = getNativeFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function listDirectory(directoryPath: FilePath): (Directory | File)[] {
  const directory = new Directory(...splitPath(directoryPath));
  return directory.exists ? directory.list() : [];
}

/** Moves the file at `sourceUri`, such as another library's output, to `destinationPath`. */
export function moveNativeFile(sourceUri: string, destinationPath: FilePath): void {
  const destination = getNativeFile(destinationPath);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  new File(sourceUri).moveSync(destination, { overwrite: true });
}

export const nativeFileStore: FileStore = {
  getUri: (path) => getNativeFile(path).uri,
  hasFile: (path) => getNativeFile(path).exists,
  getByteCount: (path) => getNativeFile(path).size,
  readBytes: (path) => getNativeFile(path).bytes(),
  readBase64: (path) => getNativeFile(path).base64(),
  writeFile: (path, content) => createFile(path).write(content),
  openReader(path) {
    const handle = getNativeFile(path).open(FileMode.ReadOnly);
    return {
      readBytes(offset, byteCount) {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      close: () => handle.close(),
    };
  },
  openWriter: (path) => createFile(path).open(FileMode.WriteOnly),
  moveFile: (sourcePath, destinationPath) => moveNativeFile(getNativeFile(sourcePath).uri, destinationPath),
  deleteFile(path) {
    const file = getNativeFile(path);
    if (file.exists) file.delete();
  },
  listFileNames: (directoryPath) =>
    listDirectory(directoryPath)
      .filter((child) => child instanceof File)
      .map((file) => file.name),
  clearDirectory: (directoryPath) => listDirectory(directoryPath).forEach((child) => child.delete()),
  deleteExpiredFiles(directoryPath, maxAgeMs) {
    for (const child of listDirectory(directoryPath)) {
      if (child instanceof File && Date.now() - (child.lastModified ?? 0) > maxAgeMs) child.delete();
    }
  },
  clearCache() {
    for (const child of Paths.cache.list()) {
      try {
        child.delete();
      } catch {
        // The system keeps entries of its own in the cache directory, and can refuse their deletion.
      }
    }
  },
};
