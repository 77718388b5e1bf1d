export const lettersMigration = `
  CREATE TABLE letters (
    id TEXT PRIMARY KEY,
    template_id TEXT NOT NULL,
    fields TEXT NOT NULL CHECK (json_valid(fields)),
    status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'confirmed')),
    snapshot TEXT CHECK (snapshot IS NULL OR json_valid(snapshot)),
    sent_date TEXT CHECK (sent_date IS date(sent_date)),
    follow_up_date TEXT CHECK (follow_up_date IS date(follow_up_date)),
    created_at TEXT NOT NULL,
    CHECK ((status = 'draft') = (sent_date IS NULL)),
    CHECK (status = 'draft' OR snapshot IS NOT NULL)
  ) STRICT;
`;
