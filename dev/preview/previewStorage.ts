import { Asset } from 'expo-asset';
import { strFromU8, strToU8 } from 'fflate';
import initSqlJs from 'sql.js';
import sqlWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import type { FilePath } from '../../src/services/device/fileStore';
import { createFakeFileStore, type FakeFileStore, type FileMap } from '../fakes/fakeFileStore';
import { createSqlJsDatabase, type SqlJsDatabase } from '../fakes/sqlJsDatabase';

const DATABASE_STORAGE_KEY = 'database';
const FILES_STORAGE_KEY = 'files';

/** Opens sql.js from localStorage and writes it back when the page unloads. */
export async function openPreviewDatabase(): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlWasmAsset).uri });
  const storedText = localStorage.getItem(DATABASE_STORAGE_KEY);
  const database = createSqlJsDatabase(sqlJs, storedText ? strToU8(storedText, true) : undefined);
  addEventListener('pagehide', () =>
    localStorage.setItem(DATABASE_STORAGE_KEY, strFromU8(database.file.readContent(), true)),
  );
  return database;
}

/** Loads the documents directory from localStorage and writes it back when the page unloads. */
export function openPreviewFileStore(): FakeFileStore {
  const storedFiles = JSON.parse(localStorage.getItem(FILES_STORAGE_KEY) ?? '[]') as [FilePath, string][];
  const files: FileMap = new Map(storedFiles.map(([path, text]) => [path, strToU8(text, true)]));
  addEventListener('pagehide', () => {
    const documents = [...files].filter(([path]) => path.startsWith('documents/'));
    localStorage.setItem(
      FILES_STORAGE_KEY,
      JSON.stringify(documents.map(([path, bytes]) => [path, strFromU8(bytes, true)])),
    );
  });
  return createFakeFileStore(files);
}
