import { MAX_ENTRIES_PER_DAY } from '../../config/moneyLimits';
import { addCalendarDays, listConsecutiveDates, type IsoDate } from '../calendar/isoDate';
import { groupItems } from '../collections/groupItems';
import { splitCents } from '../money/cents';
import type { Money } from '../money/currency';
import { RECEIPT_KINDS, type Receipt } from './receipt';

/** The part of a receipt that falls on one date: the whole receipt, or one night of a lodging bill. */
export type ReceiptEntry = Money & { receipt: Receipt; date: IsoDate; nightIndex: number };
export type EntriesByDate = ReadonlyMap<IsoDate, ReceiptEntry[]>;

function splitReceipt(receipt: Receipt): ReceiptEntry[] {
  const { date, amountCents, currency, nightCount } = receipt;
  if (nightCount === 1) return [{ receipt, date, nightIndex: 0, amountCents, currency }];
  return splitCents(amountCents, nightCount).map((nightCents, nightIndex) => ({
    receipt,
    date: addCalendarDays(date, nightIndex),
    nightIndex,
    amountCents: nightCents,
    currency,
  }));
}

/** The keys are in ascending date order, and each date's entries in the order of RECEIPT_KINDS. */
export function groupEntriesByDate(receipts: readonly Receipt[]): EntriesByDate {
  const receiptsByKind = groupItems(receipts, ({ kind }) => kind);
  const entries = RECEIPT_KINDS.flatMap((kind) => receiptsByKind.get(kind) ?? []).flatMap(splitReceipt);
  const groups = groupItems(entries, ({ date }) => date);
  return new Map([...groups.keys()].sort().map((date) => [date, groups.get(date) ?? []]));
}

/** Returns each receipt once, in the order of its first entry. Exports number receipts in this order. */
export function listDistinctReceipts(entries: readonly ReceiptEntry[]): Receipt[] {
  return [...new Set(entries.map(({ receipt }) => receipt))];
}

/** Returns the first date of `receipt` on which `otherReceipts` already have the maximum entry count. */
export function findFullDate(receipt: Receipt, otherReceipts: readonly Receipt[]): IsoDate | null {
  const entriesByDate = groupEntriesByDate(otherReceipts);
  const dates = listConsecutiveDates(receipt.date, receipt.nightCount);
  return dates.find((date) => (entriesByDate.get(date)?.length ?? 0) >= MAX_ENTRIES_PER_DAY) ?? null;
}
