import { addCalendarDays, type IsoDate } from '../../utils/calendar/isoDate';
import { groupItems } from '../../utils/collections/groupItems';
import type { Receipt } from '../../utils/receipts/receipt';
import { findFullDate } from '../../utils/receipts/receiptEntries';
import type { Database } from '../device/database';

type ReceiptRow = Omit<Receipt, 'photoPaths'>;
type PhotoRow = { receiptId: string; path: string };

export type SaveReceiptResult = { status: 'saved' } | { status: 'dayFull'; date: IsoDate };

const SELECT_RECEIPTS =
  'SELECT id, amount_cents AS amountCents, currency, kind, date, night_count AS nightCount, note FROM receipts';

function listPhotoRows(database: Database): PhotoRow[] {
  return database.selectRows<PhotoRow>(
    'SELECT receipt_id AS receiptId, path FROM receipt_photos ORDER BY receipt_id, photo_index',
  );
}

/** Returns the path of every stored receipt's photos, relative to the documents directory. */
export function listPhotoPaths(database: Database): string[] {
  return listPhotoRows(database).map(({ path }) => path);
}

/** Returns the most recently added receipt first. */
export function listReceipts(database: Database): Receipt[] {
  const photosByReceiptId = groupItems(listPhotoRows(database), ({ receiptId }) => receiptId);
  return database.selectRows<ReceiptRow>(`${SELECT_RECEIPTS} ORDER BY rowid DESC`).map((row) => ({
    ...row,
    photoPaths: photosByReceiptId.get(row.id)?.map(({ path }) => path) ?? [],
  }));
}

/** Returns the other receipts that can have an entry on a date of `receipt`, without their photos. */
function listNeighboringReceipts(database: Database, { id, date, nightCount }: Receipt): Receipt[] {
  const rows = database.selectRows<ReceiptRow>(
    `${SELECT_RECEIPTS} WHERE id <> ? AND date < ? AND (date >= ? OR night_count > 1)`,
    [id, addCalendarDays(date, nightCount), date],
  );
  return rows.map((row) => ({ ...row, photoPaths: [] }));
}

/** Inserts or updates `receipt`, unless one of its dates would exceed MAX_ENTRIES_PER_DAY. */
export function saveReceipt(database: Database, receipt: Receipt): SaveReceiptResult {
  const fullDate = findFullDate(receipt, listNeighboringReceipts(database, receipt));
  if (fullDate !== null) return { status: 'dayFull', date: fullDate };

  const { id, amountCents, currency, kind, date, nightCount, note, photoPaths } = receipt;
  database.runStatement(
    `INSERT INTO receipts (id, amount_cents, currency, kind, date, night_count, note) VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET amount_cents = excluded.amount_cents, currency = excluded.currency,
       kind = excluded.kind, date = excluded.date, night_count = excluded.night_count, note = excluded.note`,
    [id, amountCents, currency, kind, date, nightCount, note],
  );
  database.runStatement('DELETE FROM receipt_photos WHERE receipt_id = ?', [id]);
  photoPaths.forEach((path, photoIndex) =>
    database.runStatement('INSERT INTO receipt_photos (path, receipt_id, photo_index) VALUES (?, ?, ?)', [
      path,
      id,
      photoIndex,
    ]),
  );
  return { status: 'saved' };
}

/** Deletes the rows only; deleteReceiptWithPhotos also deletes the files. */
export function deleteReceipt(database: Database, receiptId: string): void {
  database.runStatement('DELETE FROM receipts WHERE id = ?', [receiptId]);
}
