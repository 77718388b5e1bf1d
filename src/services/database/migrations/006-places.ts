export const placesMigration = `
  CREATE TABLE favorite_places (
    place_id TEXT PRIMARY KEY CHECK (place_id <> '')
  ) STRICT;
`;
