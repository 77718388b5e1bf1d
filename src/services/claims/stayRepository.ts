import type {
  ClaimFiling,
  OccupancyChange,
  Occupants,
  RateChange,
  Stay,
  StayRates,
} from '../../utils/claims/stay';
import type { Database } from '../device/database';

type StayRow = Pick<Stay, 'id' | 'allowance' | 'stayType' | 'checkInDate' | 'checkOutDate' | 'dayLimit'> &
  Occupants &
  StayRates & { hasKitchen: 0 | 1 };
type OccupancyChangeRow = Omit<OccupancyChange, 'hasKitchen'> & { hasKitchen: 0 | 1 };

const OCCUPANCY_COLUMNS =
  'age_12_or_over_count AS age12OrOverCount, under_12_count AS under12Count, has_kitchen AS hasKitchen';
const RATE_COLUMNS = `lodging_rate_cents AS lodgingRateCents, meals_rate_cents AS mealsRateCents,
  exchange_rate_micros AS exchangeRateMicros`;

function listOccupancyChanges(database: Database, stayId: string): OccupancyChange[] {
  const rows = database.selectRows<OccupancyChangeRow>(
    `SELECT start_date AS startDate, ${OCCUPANCY_COLUMNS}
     FROM stay_occupancy_changes WHERE stay_id = ? ORDER BY start_date`,
    [stayId],
  );
  return rows.map((row) => ({ ...row, hasKitchen: row.hasKitchen === 1 }));
}

function listRateChanges(database: Database, stayId: string): RateChange[] {
  return database.selectRows<RateChange>(
    `SELECT start_date AS startDate, ${RATE_COLUMNS} FROM stay_rate_changes WHERE stay_id = ? ORDER BY start_date`,
    [stayId],
  );
}

function listFilings(database: Database, stayId: string): ClaimFiling[] {
  return database.selectRows<ClaimFiling>(
    `SELECT first_day_number AS firstDayNumber, day_count AS dayCount, status
     FROM claim_filings WHERE stay_id = ? ORDER BY first_day_number`,
    [stayId],
  );
}

/** Returns the earliest stay first. */
export function listStays(database: Database): Stay[] {
  const rows = database.selectRows<StayRow>(
    `SELECT id, allowance, stay_type AS stayType, check_in_date AS checkInDate, check_out_date AS checkOutDate,
       day_limit AS dayLimit, ${OCCUPANCY_COLUMNS}, ${RATE_COLUMNS}
     FROM stays ORDER BY check_in_date`,
  );
  return rows.map(
    ({ age12OrOverCount, under12Count, lodgingRateCents, mealsRateCents, exchangeRateMicros, ...row }) => ({
      ...row,
      hasKitchen: row.hasKitchen === 1,
      occupants: { age12OrOverCount, under12Count },
      occupancyChanges: listOccupancyChanges(database, row.id),
      rates: { lodgingRateCents, mealsRateCents, exchangeRateMicros },
      rateChanges: listRateChanges(database, row.id),
      filings: listFilings(database, row.id),
    }),
  );
}

function listRateValues(rates: StayRates): (number | null)[] {
  return [rates.lodgingRateCents, rates.mealsRateCents, rates.exchangeRateMicros];
}

/** Also deletes the stay's changes and filings. Receipts belong to dates, not stays, and remain. */
export function deleteStay(database: Database, stayId: string): void {
  database.runStatement('DELETE FROM stays WHERE id = ?', [stayId]);
}

/** Replaces the stay together with its changes and filings. Call it in a transaction. */
export function saveStay(database: Database, stay: Stay): void {
  deleteStay(database, stay.id);
  database.runStatement(
    `INSERT INTO stays (id, allowance, stay_type, check_in_date, check_out_date, day_limit, age_12_or_over_count,
       under_12_count, has_kitchen, lodging_rate_cents, meals_rate_cents, exchange_rate_micros)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      stay.id,
      stay.allowance,
      stay.stayType,
      stay.checkInDate,
      stay.checkOutDate,
      stay.dayLimit,
      stay.occupants.age12OrOverCount,
      stay.occupants.under12Count,
      Number(stay.hasKitchen),
      ...listRateValues(stay.rates),
    ],
  );
  for (const { startDate, age12OrOverCount, under12Count, hasKitchen } of stay.occupancyChanges) {
    database.runStatement(
      `INSERT INTO stay_occupancy_changes (stay_id, start_date, age_12_or_over_count, under_12_count, has_kitchen)
       VALUES (?, ?, ?, ?, ?)`,
      [stay.id, startDate, age12OrOverCount, under12Count, Number(hasKitchen)],
    );
  }
  for (const change of stay.rateChanges) {
    database.runStatement(
      `INSERT INTO stay_rate_changes (stay_id, start_date, lodging_rate_cents, meals_rate_cents, exchange_rate_micros)
       VALUES (?, ?, ?, ?, ?)`,
      [stay.id, change.startDate, ...listRateValues(change)],
    );
  }
  for (const { firstDayNumber, dayCount, status } of stay.filings) {
    database.runStatement(
      'INSERT INTO claim_filings (stay_id, first_day_number, day_count, status) VALUES (?, ?, ?, ?)',
      [stay.id, firstDayNumber, dayCount, status],
    );
  }
}
