export const pairingMigration = `
  CREATE TABLE pairing (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    paired_at TEXT NOT NULL,
    last_seq INTEGER NOT NULL CHECK (last_seq >= 0),
    partner_digest TEXT,
    partner_device_id TEXT,
    partner_name TEXT,
    partner_version INTEGER,
    last_sync_at TEXT,
    CHECK ((partner_device_id IS NULL) = (partner_name IS NULL))
  ) STRICT;

  CREATE TABLE unpair_notice (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reason TEXT NOT NULL CHECK (reason IN ('partnerUnpaired', 'secretMissing')),
    partner_name TEXT
  ) STRICT;
`;
