import * as v from 'valibot';
import { formatMediumDate } from '../calendar/formatDate';
import { addCalendarDays, listConsecutiveDates } from '../calendar/isoDate';
import { nightCountSchema } from '../money/fieldSchemas';
import { formatMoney } from '../money/formatMoney';
import { parseAmount } from '../money/parseAmount';
import { joinDetails } from '../text/joinDetails';
import type { Receipt } from './receipt';
import type { ReceiptDraft } from './receiptDraft';
import { groupEntriesByDate, type ReceiptEntry } from './receiptEntries';

function describePhotos(photoCount: number, isPhotoMissing: boolean): string | null {
  if (isPhotoMissing) return 'Photo missing';
  if (photoCount === 0) return null;
  return photoCount === 1 ? 'Photo attached' : `${photoCount} photos`;
}

/** "Ramstein Inn · 2 of 10 nights · Photo attached" */
export function describeEntry({ receipt, nightIndex }: ReceiptEntry, isPhotoMissing: boolean): string {
  const { note, nightCount, photoPaths } = receipt;
  return joinDetails([
    note,
    nightCount > 1 && `${nightIndex + 1} of ${nightCount} nights`,
    describePhotos(photoPaths.length, isPhotoMissing),
  ]);
}

/** Restates a lodging draft as the hotel bill prints it, so that the user can compare the two. */
export function describeNights({ amount, currency, date, nightCount }: ReceiptDraft): string | undefined {
  const nights = v.safeParse(nightCountSchema, nightCount);
  if (!nights.success) return undefined;
  const rangeText = `Up to the morning of ${formatMediumDate(addCalendarDays(date, nights.output))}`;
  const total = parseAmount(amount);
  if ('error' in total || nights.output === 1) return `${rangeText}.`;
  const qualifier = total.amountCents % nights.output === 0 ? '' : 'about ';
  return `${rangeText}, at ${qualifier}${formatMoney(Math.round(total.amountCents / nights.output), currency)} a night.`;
}

/** Names the nights of a lodging draft that `otherReceipts` already have a bill for. Returns null for none. */
export function describeLodgingOverlap(
  draft: ReceiptDraft,
  otherReceipts: readonly Receipt[],
): string | null {
  const nights = v.safeParse(nightCountSchema, draft.nightCount);
  if (draft.kind !== 'lodging' || !nights.success) return null;
  const lodgingByDate = groupEntriesByDate(otherReceipts.filter(({ kind }) => kind === 'lodging'));
  const dates = listConsecutiveDates(draft.date, nights.output).filter((date) => lodgingByDate.has(date));
  const [firstDate] = dates;
  if (firstDate === undefined) return null;
  const nightsText = dates.length === 1 ? 'the night of' : `${dates.length} of these nights, from`;
  return `Another bill covers ${nightsText} ${formatMediumDate(firstDate)}.`;
}
