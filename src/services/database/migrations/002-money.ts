export const moneyMigration = `
  CREATE TABLE expenses (
    id TEXT PRIMARY KEY,
    amount_cents INTEGER NOT NULL CHECK (amount_cents BETWEEN 1 AND 10000000),
    currency TEXT NOT NULL CHECK (currency IN ('EUR', 'USD')),
    category TEXT NOT NULL CHECK (category IN ('lodging', 'food', 'transport', 'deposits', 'household', 'other')),
    date TEXT NOT NULL CHECK (date IS date(date)),
    note TEXT NOT NULL
  ) STRICT;

  CREATE TABLE receipts (
    id TEXT PRIMARY KEY,
    amount_cents INTEGER NOT NULL CHECK (amount_cents BETWEEN 1 AND 10000000),
    currency TEXT NOT NULL CHECK (currency IN ('EUR', 'USD')),
    kind TEXT NOT NULL CHECK (kind IN ('lodging', 'breakfast', 'lunch', 'dinner', 'groceries', 'laundry')),
    date TEXT NOT NULL CHECK (date IS date(date)),
    night_count INTEGER NOT NULL CHECK (night_count BETWEEN 1 AND 180),
    note TEXT NOT NULL,
    CHECK (kind = 'lodging' OR night_count = 1)
  ) STRICT;

  CREATE TABLE receipt_photos (
    path TEXT PRIMARY KEY
      CHECK (path GLOB 'receipt-photos/*.jpg' AND path NOT GLOB 'receipt-photos/*[^0-9A-Za-z-]*.jpg'),
    receipt_id TEXT NOT NULL REFERENCES receipts (id) ON DELETE CASCADE,
    photo_index INTEGER NOT NULL CHECK (photo_index BETWEEN 0 AND 4),
    UNIQUE (receipt_id, photo_index)
  ) STRICT;

  CREATE TABLE stays (
    id TEXT PRIMARY KEY,
    allowance TEXT NOT NULL CHECK (allowance IN ('tla', 'tqsa', 'none')),
    stay_type TEXT NOT NULL CHECK (stay_type IN ('arrival', 'departure')),
    check_in_date TEXT NOT NULL CHECK (check_in_date IS date(check_in_date)),
    check_out_date TEXT CHECK (check_out_date IS date(check_out_date) AND check_out_date > check_in_date),
    day_limit INTEGER NOT NULL CHECK (day_limit BETWEEN 1 AND 180),
    age_12_or_over_count INTEGER NOT NULL CHECK (age_12_or_over_count >= 1),
    under_12_count INTEGER NOT NULL CHECK (under_12_count >= 0),
    has_kitchen INTEGER NOT NULL CHECK (has_kitchen IN (0, 1)),
    lodging_rate_cents INTEGER CHECK (lodging_rate_cents > 0),
    meals_rate_cents INTEGER CHECK (meals_rate_cents > 0),
    exchange_rate_micros INTEGER CHECK (exchange_rate_micros > 0)
  ) STRICT;

  CREATE TABLE stay_rate_changes (
    stay_id TEXT NOT NULL REFERENCES stays (id) ON DELETE CASCADE,
    start_date TEXT NOT NULL CHECK (start_date IS date(start_date)),
    lodging_rate_cents INTEGER CHECK (lodging_rate_cents > 0),
    meals_rate_cents INTEGER CHECK (meals_rate_cents > 0),
    exchange_rate_micros INTEGER CHECK (exchange_rate_micros > 0),
    PRIMARY KEY (stay_id, start_date)
  ) STRICT;

  CREATE TABLE claim_filings (
    stay_id TEXT NOT NULL REFERENCES stays (id) ON DELETE CASCADE,
    first_day_number INTEGER NOT NULL CHECK (first_day_number >= 1),
    day_count INTEGER NOT NULL CHECK (day_count >= 1),
    status TEXT NOT NULL CHECK (status IN ('filed', 'paid')),
    PRIMARY KEY (stay_id, first_day_number)
  ) STRICT;
`;
