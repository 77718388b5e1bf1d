import { formatShortDate } from '../calendar/formatDate';
import { sumCents } from '../money/cents';
import { sumByCurrency } from '../money/currency';
import { formatDollars, formatMoney, formatTotals } from '../money/formatMoney';
import { RECEIPT_KIND_LABELS, RECEIPT_KINDS, type Receipt, type ReceiptKind } from '../receipts/receipt';
import { listDistinctReceipts, type ReceiptEntry } from '../receipts/receiptEntries';
import { listReportedDays, type Claim, type ClaimDay } from './buildClaim';
import { ALLOWANCE_TERMS } from './describeClaim';

/** `cells` has one plain text per reported day. A line break separates the entries in a cell. */
type GridColumn = { title: string; cells: string[]; total: string };

function createKindColumn(days: ClaimDay[], kind: ReceiptKind, receipts: Receipt[]): GridColumn {
  const formatEntry = ({ amountCents, currency, receipt }: ReceiptEntry): string =>
    `${formatMoney(amountCents, currency)} #${receipts.indexOf(receipt) + 1}`;
  const entriesByDay = days.map(({ entries }) => entries.filter(({ receipt }) => receipt.kind === kind));
  const allEntries = entriesByDay.flat();
  return {
    title: RECEIPT_KIND_LABELS[kind],
    cells: entriesByDay.map((entries) => entries.map(formatEntry).join('\n')),
    total: allEntries.length === 0 ? '' : formatTotals(sumByCurrency(allEntries)),
  };
}

function createSpentColumn(days: ClaimDay[]): GridColumn {
  const formatSpent = (summedDays: ClaimDay[]): string =>
    formatTotals({
      USD: sumCents(summedDays, (day) => day.spentCents),
      EUR: sumCents(summedDays, (day) => day.unconvertedEuroCents),
    });
  return { title: 'Spent', cells: days.map((day) => formatSpent([day])), total: formatSpent(days) };
}

function listEstimateColumns({ stay, estimate }: Claim, days: ClaimDay[]): GridColumn[] {
  if (!estimate) return [];
  const createColumn = (
    title: string,
    field: 'ceilingCents' | 'flatMealsCents' | 'allowedCents',
  ): GridColumn => ({
    title,
    cells: days.map((day) => (day.estimate ? formatDollars(day.estimate[field]) : '')),
    total: formatDollars(sumCents(days, (day) => day.estimate?.[field] ?? 0)),
  });
  return [
    createColumn('Ceiling', 'ceilingCents'),
    ...(stay.allowance === 'tla' ? [createColumn('Flat-rate meals', 'flatMealsCents')] : []),
    createColumn('Estimate', 'allowedCents'),
  ];
}

/** The day grid of the PDF. Each amount is followed by the number of its receipt. */
export function buildDayGrid(claim: Claim): GridColumn[] {
  const { allowance } = claim.stay;
  const days = listReportedDays(claim);
  const receipts = listDistinctReceipts(claim.entries);
  const kinds: readonly ReceiptKind[] = allowance === 'tla' ? ['lodging'] : RECEIPT_KINDS;
  return [
    {
      title: ALLOWANCE_TERMS[allowance].dayLabel,
      cells: days.map((day) => (day === claim.checkOutDay ? 'Out' : String(day.dayNumber))),
      total: 'Total',
    },
    { title: 'Date', cells: days.map(({ date }) => formatShortDate(date)), total: '' },
    ...kinds.map((kind) => createKindColumn(days, kind, receipts)),
    createSpentColumn(days),
    ...listEstimateColumns(claim, days),
  ];
}
