export const contentMigration = `
  CREATE TABLE content_download (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL CHECK (version > 0),
    validator_fingerprint TEXT NOT NULL,
    bundle_json TEXT NOT NULL CHECK (json_valid(bundle_json))
  ) STRICT;

  CREATE TABLE content_check (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    checked_at_ms INTEGER NOT NULL,
    result TEXT NOT NULL CHECK (result IN ('updated', 'upToDate', 'incompatible', 'failed'))
  ) STRICT;
`;
