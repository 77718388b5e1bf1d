import type { Database } from '../device/database';
import { checklistMigration } from './migrations/001-checklist';
import { moneyMigration } from './migrations/002-money';
import { lettersMigration } from './migrations/003-letters';
import { pairingMigration } from './migrations/004-pairing';
import { contentMigration } from './migrations/005-content';
import { placesMigration } from './migrations/006-places';
import { appointmentsMigration } from './migrations/007-appointments';
import { occupancyMigration } from './migrations/008-occupancy';

/** Append only: `user_version` is the number of migrations applied, and a released one never changes. */
export const MIGRATIONS: readonly string[] = [
  checklistMigration,
  moneyMigration,
  lettersMigration,
  pairingMigration,
  contentMigration,
  placesMigration,
  appointmentsMigration,
  occupancyMigration,
];

export function readSchemaVersion(database: Database): number {
  return database.selectRows<{ user_version: number }>('PRAGMA user_version')[0]?.user_version ?? 0;
}

/** Applies all pending migrations in one transaction. A database from a newer app is left unchanged. */
export function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): 'ready' | 'newerVersion' {
  const schemaVersion = readSchemaVersion(database);
  if (schemaVersion > migrations.length) return 'newerVersion';
  if (schemaVersion < migrations.length) {
    database.runTransaction(() => {
      for (const sql of migrations.slice(schemaVersion)) database.executeScript(sql);
      database.executeScript(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return 'ready';
}
