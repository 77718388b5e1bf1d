export const appointmentsMigration = `
  CREATE TABLE appointments (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (title <> ''),
    date TEXT NOT NULL CHECK (date IS date(date)),
    time TEXT CHECK (time IS strftime('%H:%M', time)),
    time_zone TEXT NOT NULL CHECK (time_zone IN ('germany', 'local')),
    place TEXT NOT NULL,
    place_id TEXT,
    reminder_minutes INTEGER CHECK (reminder_minutes BETWEEN 0 AND 10080),
    event_id TEXT UNIQUE
  ) STRICT;
`;
