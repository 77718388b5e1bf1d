export const pairingMigration = `
  CREATE TABLE pairing (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_seq INTEGER NOT NULL,
    partner_digest TEXT,
    partner_device_id TEXT,
    partner_name TEXT,
    last_sync_at TEXT
  ) STRICT;
`;
