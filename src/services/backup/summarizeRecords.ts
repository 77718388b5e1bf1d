import * as v from 'valibot';
import type { Household } from '../../utils/checklist/household';
import { letterSchema } from '../../utils/letters/letter';
import { listAppointments } from '../appointments/appointmentRepository';
import { listExpenses } from '../budget/expenseRepository';
import { readChecklist } from '../checklist/checklistRepository';
import { builtInContent } from '../content/contentRepository';
import type { Database } from '../device/database';
import { listLetters } from '../letters/letterRepository';
import { listReceipts } from '../receipts/receiptRepository';

export type RecordSummary = {
  household: Household;
  doneTaskCount: number;
  receiptCount: number;
  expenseCount: number;
  letterCount: number;
  appointmentCount: number;
};

/** Reads the records as the screens do, and throws if they hold no household or a malformed letter. */
export function summarizeRecords(database: Database): RecordSummary {
  const checklist = readChecklist(database, builtInContent);
  if (!checklist) throw new Error('summarizeRecords: expected a profile and a household, got none');
  return {
    household: checklist.household,
    doneTaskCount: checklist.tasks.filter(({ state }) => state === 'done').length,
    receiptCount: listReceipts(database).length,
    expenseCount: listExpenses(database).length,
    letterCount: v.parse(v.array(letterSchema), listLetters(database)).length,
    appointmentCount: listAppointments(database).length,
  };
}
