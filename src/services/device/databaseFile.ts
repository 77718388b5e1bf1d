import type { Database } from './database';

/** The file behind the app's Database. After a replacement or deletion the connection reopens on its next use. */
export type DatabaseFile = {
  /** Runs `populate` on an empty in-memory database, and returns its result and that database as file content. */
  buildContent<Result>(populate: (database: Database) => Result): { bytes: Uint8Array; result: Result };
  /** Not atomic: after a failure the caller must repeat it before the database is used. */
  replaceContent(bytes: Uint8Array): void;
  /** Also deletes the write-ahead log. Does nothing if the files are absent. */
  deleteFile(): void;
};
