import { isDiskFullError } from '../../utils/backup/isDiskFullError';
import type { Dependencies } from '../dependencies';
import type { Database } from '../device/database';
import { hasPendingChange } from '../storage/pendingChange';
import { migrateDatabase } from './migrateDatabase';

export type OpenResult = 'ready' | 'changePending' | 'newerVersion' | 'diskFull' | 'unreadable';

/** A corrupt page would otherwise surface as a render error, on a screen that offers no restore. */
function isIntact(database: Database): boolean {
  return database.selectRows<{ quick_check: string }>('PRAGMA quick_check(1)')[0]?.quick_check === 'ok';
}

/** Checks and migrates the database. One that is not `ready` is left unchanged. */
export function openDatabase({
  database,
  fileStore,
}: Pick<Dependencies, 'database' | 'fileStore'>): OpenResult {
  try {
    if (hasPendingChange(fileStore)) return 'changePending';
    return isIntact(database) ? migrateDatabase(database) : 'unreadable';
  } catch (error) {
    return isDiskFullError(error) ? 'diskFull' : 'unreadable';
  }
}
