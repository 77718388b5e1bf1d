export const checklistMigration = `
  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    device_id TEXT NOT NULL,
    role TEXT CHECK (role IN ('primary', 'partner')),
    notify_daily INTEGER NOT NULL CHECK (notify_daily IN (0, 1)),
    daily_hour INTEGER NOT NULL CHECK (daily_hour BETWEEN 0 AND 23),
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE entries (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL,
    hlc INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE preferences (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT, WITHOUT ROWID;
`;
