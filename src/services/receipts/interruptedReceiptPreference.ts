import * as v from 'valibot';
import { receiptDraftSchema, type ReceiptDraft } from '../../utils/receipts/receiptDraft';
import type { Preference } from '../preferences/preferenceRepository';

/** The state of a receipt form that the system closed. `receiptId` has no row if the receipt was new. */
export type InterruptedReceipt = { receiptId: string; draft: ReceiptDraft; isPhotoPending: boolean };

export const interruptedReceiptPreference: Preference<InterruptedReceipt | null> = {
  key: 'interruptedReceipt',
  schema: v.nullable(
    v.object({ receiptId: v.string(), draft: receiptDraftSchema, isPhotoPending: v.boolean() }),
  ),
  defaultValue: null,
};
