import { groupItems } from '../collections/groupItems';
import { formatCsv } from '../money/formatCsv';
import { formatDecimal } from '../money/formatMoney';
import { compareStrings } from '../text/compareStrings';
import { RECEIPT_KIND_LABELS, type Receipt } from './receipt';
import type { ReceiptEntry } from './receiptEntries';

type ArchivePhoto = { photoPath: string; entryName: string; isMissing: boolean };
type ArchiveRow = { entry: ReceiptEntry; receiptNumber: number; photos: ArchivePhoto[] };

const HEADER_ROW = ['Receipt', 'Date', 'Kind', 'Amount', 'Currency', 'Part of bill', 'Note', 'Photos'];

/** "photos/007-2027-06-15-dinner-1.jpg" */
function formatPhotoEntryName({ date, kind }: Receipt, receiptNumber: number, photoIndex: number): string {
  return `photos/${String(receiptNumber).padStart(3, '0')}-${date}-${kind}-${photoIndex + 1}.jpg`;
}

function formatRow({ entry, receiptNumber, photos }: ArchiveRow): (string | number)[] {
  const { kind, nightCount, amountCents, note } = entry.receipt;
  return [
    receiptNumber,
    entry.date,
    RECEIPT_KIND_LABELS[kind],
    formatDecimal(entry.amountCents),
    entry.currency,
    nightCount > 1
      ? `Night ${entry.nightIndex + 1} of ${nightCount} (total ${formatDecimal(amountCents)})`
      : '',
    note,
    photos.map(({ entryName, isMissing }) => (isMissing ? 'Photo missing' : entryName)).join('; '),
  ];
}

/** Returns a CSV with one row per entry, and the photos under the ZIP entry names that its rows cite. */
export function buildReceiptArchive(
  entries: readonly ReceiptEntry[],
  hasPhotoFile: (photoPath: string) => boolean,
): { csv: string; photos: ArchivePhoto[] } {
  const groups = [...groupItems(entries, ({ receipt }) => receipt)].map(
    ([receipt, receiptEntries], index) => {
      const receiptNumber = index + 1;
      const photos = receipt.photoPaths.map((photoPath, photoIndex) => ({
        photoPath,
        entryName: formatPhotoEntryName(receipt, receiptNumber, photoIndex),
        isMissing: !hasPhotoFile(photoPath),
      }));
      return { photos, rows: receiptEntries.map((entry) => ({ entry, receiptNumber, photos })) };
    },
  );
  const rows = groups
    .flatMap((group) => group.rows)
    .sort((left, right) => compareStrings(left.entry.date, right.entry.date));
  return {
    csv: formatCsv([HEADER_ROW, ...rows.map(formatRow)]),
    photos: groups.flatMap(({ photos }) => photos),
  };
}
