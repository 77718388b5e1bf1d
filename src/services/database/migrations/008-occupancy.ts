export const occupancyMigration = `
  CREATE TABLE stay_occupancy_changes (
    stay_id TEXT NOT NULL REFERENCES stays (id) ON DELETE CASCADE,
    start_date TEXT NOT NULL CHECK (start_date IS date(start_date)),
    age_12_or_over_count INTEGER NOT NULL CHECK (age_12_or_over_count >= 1),
    under_12_count INTEGER NOT NULL CHECK (under_12_count >= 0),
    has_kitchen INTEGER NOT NULL CHECK (has_kitchen IN (0, 1)),
    PRIMARY KEY (stay_id, start_date)
  ) STRICT;
`;
