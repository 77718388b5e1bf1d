import * as v from 'valibot';
import type { Database } from '../device/database';

/** A single local setting. Preferences never sync. */
export type Preference<Value> = { key: string; schema: v.GenericSchema<unknown, Value>; defaultValue: Value };

export function readPreference<Value>(database: Database, preference: Preference<Value>): Value {
  const [row] = database.selectRows<{ value: string }>('SELECT value FROM preferences WHERE key = ?', [
    preference.key,
  ]);
  if (!row) return preference.defaultValue;
  const result = v.safeParse(preference.schema, JSON.parse(row.value));
  return result.success ? result.output : preference.defaultValue;
}

export function writePreference<Value>(
  database: Database,
  preference: Preference<Value>,
  value: Value,
): void {
  database.runStatement('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
    preference.key,
    JSON.stringify(value),
  ]);
}
