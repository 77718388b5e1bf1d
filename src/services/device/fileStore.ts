/** A path below the documents or cache directory. Absolute paths change on app updates, so none is stored. */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export type FileWriter = { writeBytes(bytes: Uint8Array): void; close(): void };
export type FileReader = {
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(offset: number, byteCount: number): Uint8Array;
  close(): void;
};

/** Every write creates missing parent directories, replaces an existing file and throws on failure. */
export type FileStore = {
  /** Returns a URI for an Image source. */
  getUri(path: FilePath): string;
  hasFile(path: FilePath): boolean;
  getByteCount(path: FilePath): number;
  readBytes(path: FilePath): Promise<Uint8Array>;
  readBase64(path: FilePath): Promise<string>;
  /** A string is written as UTF-8. */
  writeFile(path: FilePath, content: Uint8Array | string): void;
  openReader(path: FilePath): FileReader;
  openWriter(path: FilePath): FileWriter;
  moveFile(sourcePath: FilePath, destinationPath: FilePath): void;
  /** Does nothing if the file is absent. */
  deleteFile(path: FilePath): void;
  /** Returns the names of the files directly in the directory; none if it is absent. */
  listFileNames(directoryPath: FilePath): string[];
  /** Deletes everything below the directory; does nothing if it is absent. */
  clearDirectory(directoryPath: FilePath): void;
  /** Deletes the files directly in the directory that were last written more than `maxAgeMs` ago. */
  deleteExpiredFiles(directoryPath: FilePath, maxAgeMs: number): void;
  /** Deletes everything in the cache, other libraries' files included, except what the system protects. */
  clearCache(): void;
};
