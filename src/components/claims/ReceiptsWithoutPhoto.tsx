import { useMemo, useState, type ReactNode } from 'react';
import { useDependencies } from '../../services/dependencies';
import { hasMissingPhoto } from '../../services/receipts/photoStorage';
import { formatMediumDate } from '../../utils/calendar/formatDate';
import { listDistinctReceipts, type ReceiptEntry } from '../../utils/receipts/receiptEntries';
import { formatCount } from '../../utils/text/formatCount';
import { joinDetails } from '../../utils/text/joinDetails';
import { ReceiptRow } from '../receipts/ReceiptRow';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

export function ReceiptsWithoutPhoto({ entries }: { entries: readonly ReceiptEntry[] }): ReactNode {
  const { fileStore } = useDependencies();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const receipts = useMemo(
    () =>
      listDistinctReceipts(entries).filter(
        (receipt) => receipt.photoPaths.length === 0 || hasMissingPhoto(fileStore, receipt),
      ),
    [entries, fileStore],
  );
  if (receipts.length === 0) return null;
  const showMoreAction = { label: 'Show more', onPress: () => setRowCount(rowCount + PAGE_ROW_COUNT) };
  return (
    <Section
      title={`${formatCount(receipts.length, 'receipt')} without a photo`}
      action={receipts.length > rowCount ? showMoreAction : undefined}
    >
      <RowGroup>
        {receipts.slice(0, rowCount).map((receipt) => (
          <ReceiptRow
            key={receipt.id}
            receipt={receipt}
            amountCents={receipt.amountCents}
            subtitle={joinDetails([formatMediumDate(receipt.date), receipt.note])}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
