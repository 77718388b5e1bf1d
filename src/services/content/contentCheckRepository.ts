import type { Database } from '../device/database';

/** A request for newer content that the server answered. */
export type ContentCheck = {
  checkedAtMs: number;
  result: 'updated' | 'upToDate' | 'incompatible' | 'failed';
};

export function readLastCheck(database: Database): ContentCheck | null {
  const [check] = database.selectRows<ContentCheck>(
    'SELECT checked_at_ms AS checkedAtMs, result FROM content_check',
  );
  return check ?? null;
}

export function saveLastCheck(database: Database, { checkedAtMs, result }: ContentCheck): void {
  database.runStatement('INSERT OR REPLACE INTO content_check (id, checked_at_ms, result) VALUES (1, ?, ?)', [
    checkedAtMs,
    result,
  ]);
}
