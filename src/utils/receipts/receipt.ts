import type { IsoDate } from '../calendar/isoDate';
import type { Money } from '../money/currency';

/** In the order in which a day lists them. */
export const RECEIPT_KINDS = ['lodging', 'breakfast', 'lunch', 'dinner', 'groceries', 'laundry'] as const;

export type ReceiptKind = (typeof RECEIPT_KINDS)[number];

export type Receipt = Money & {
  id: string;
  kind: ReceiptKind;
  /** For lodging, the first night. */
  date: IsoDate;
  /** The number of consecutive nights that a lodging bill covers; 1 for every other kind. */
  nightCount: number;
  note: string;
  /** Relative to the documents directory. */
  photoPaths: string[];
};

export const RECEIPT_KIND_LABELS: Record<ReceiptKind, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  groceries: 'Groceries',
  laundry: 'Laundry',
  lodging: 'Lodging',
};
