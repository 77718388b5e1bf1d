import * as v from 'valibot';
import { isoDateSchema, type IsoDate } from '../calendar/isoDate';
import type { ClockTime } from '../calendar/wallClock';
import { CURRENCIES } from '../money/currency';
import { createAmountSchema, formatAmountField, nightCountSchema, noteSchema } from '../money/fieldSchemas';
import { RECEIPT_KINDS, type Receipt, type ReceiptKind } from './receipt';

/** The values of the receipt form. Its text fields can hold any text. */
export const receiptDraftSchema = v.object({
  amount: v.string(),
  currency: v.picklist(CURRENCIES),
  kind: v.picklist(RECEIPT_KINDS),
  date: isoDateSchema,
  nightCount: v.string(),
  note: v.string(),
  photoPaths: v.array(v.string()),
});

export type ReceiptDraft = v.InferOutput<typeof receiptDraftSchema>;

/** The meal that a receipt logged at `time` is most likely for. */
export function getDefaultKind(time: ClockTime): ReceiptKind {
  if (time < '04:00' || time >= '16:00') return 'dinner';
  return time < '11:00' ? 'breakfast' : 'lunch';
}

export function convertReceiptToDraft(receipt: Receipt): ReceiptDraft {
  const { amountCents, currency, kind, date, nightCount, note, photoPaths } = receipt;
  return {
    amount: formatAmountField(amountCents),
    currency,
    kind,
    date,
    nightCount: String(nightCount),
    note,
    photoPaths,
  };
}

/**
 * `receipts` lists the most recently added first. Lodging and meals are often paid in different currencies, so
 * each defaults to the currency that it had last.
 */
export function createReceiptDraft(
  kind: ReceiptKind,
  date: IsoDate,
  receipts: readonly Receipt[],
): ReceiptDraft {
  const similarReceipt = receipts.find((receipt) => (receipt.kind === 'lodging') === (kind === 'lodging'));
  const currency = similarReceipt?.currency ?? 'EUR';
  return { amount: '', currency, kind, date, nightCount: '1', note: '', photoPaths: [] };
}

const singleNightSchema = v.pipe(
  v.string(),
  v.transform(() => 1),
);

export function createReceiptSchema(draft: ReceiptDraft): v.GenericSchema<ReceiptDraft, Omit<Receipt, 'id'>> {
  return v.pipe(
    v.object({
      ...receiptDraftSchema.entries,
      amount: createAmountSchema(draft.currency),
      nightCount: draft.kind === 'lodging' ? nightCountSchema : singleNightSchema,
      note: noteSchema,
    }),
    v.transform(({ amount, ...fields }) => ({ ...fields, amountCents: amount })),
  );
}
