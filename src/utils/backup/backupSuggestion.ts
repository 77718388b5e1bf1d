import * as v from 'valibot';
import { SUGGESTION_DAY_COUNT, SUGGESTION_RECEIPT_COUNT } from '../../config/backupLimits';
import { addCalendarDays, isoDateSchema, type IsoDate } from '../calendar/isoDate';

export const lastBackupSchema = v.object({ createdDate: isoDateSchema, receiptCount: v.number() });

export type LastBackup = v.InferOutput<typeof lastBackupSchema>;

export function shouldSuggestBackup(
  receiptCount: number,
  lastBackup: LastBackup | null,
  today: IsoDate,
): boolean {
  if (!lastBackup) return receiptCount > 0;
  const newReceiptCount = receiptCount - lastBackup.receiptCount;
  const isOutdated = today >= addCalendarDays(lastBackup.createdDate, SUGGESTION_DAY_COUNT);
  return newReceiptCount >= (isOutdated ? 1 : SUGGESTION_RECEIPT_COUNT);
}
