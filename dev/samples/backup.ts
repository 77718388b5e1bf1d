import { saveAppointment } from '../../src/services/appointments/appointmentRepository';
import { saveExpense } from '../../src/services/budget/expenseRepository';
import { saveCustomTask, saveTaskNotes } from '../../src/services/checklist/checklistRepository';
import { saveStay } from '../../src/services/claims/stayRepository';
import type { Dependencies } from '../../src/services/dependencies';
import { seedIncomingFamily } from './households';
import { seedPartner } from './pairing';
import { seedEmergencyAddress, seedFavoritePlaces } from './places';
import { createExpense, createStay } from './support/moneyRecords';
import { seedLetter } from './support/seedLetter';
import { seedReceipt } from './support/seedReceipt';

export const SAMPLE_TASK_ID = '7c1d9e52-3b6a-4f08-8d47-a2e5c9b01f36';

/** A paired family that arrives on 15 June 2027 if seeded on 23 May, with every kind of record that a user creates. */
export async function seedEveryRecord(
  dependencies: Pick<Dependencies, 'clock' | 'database' | 'fileStore' | 'randomSource' | 'secretStore'>,
): Promise<void> {
  const { database } = dependencies;
  seedIncomingFamily(dependencies);
  saveCustomTask(dependencies, {
    taskId: SAMPLE_TASK_ID,
    definition: { title: 'Sell the kayak', dueDate: null, assignee: 'any' },
  });
  saveExpense(database, createExpense({ note: 'Wardrobes and lamps' }));
  seedReceipt(dependencies, { kind: 'lodging', nightCount: 10, amountCents: 169_000, photoCount: 2 });
  seedReceipt(dependencies, { note: 'Bäckerei Müller, "groß"', photoCount: 1 });
  const stay = createStay({
    id: 'sample-stay',
    occupancyChanges: [{ startDate: '2027-06-29', age12OrOverCount: 2, under12Count: 2, hasKitchen: true }],
    filings: [{ firstDayNumber: 1, dayCount: 10, status: 'filed' }],
  });
  saveStay(database, {
    ...stay,
    rateChanges: [{ ...stay.rates, startDate: '2027-07-01', lodgingRateCents: 21_000 }],
  });
  seedLetter(dependencies, { templateId: 'lease' });
  seedLetter(dependencies, { templateId: 'internet', status: 'sent', sentOffsetDays: -16 });
  saveAppointment(database, {
    id: 'sample-appointment',
    title: 'Meet the landlord',
    date: '2027-06-17',
    time: '09:00',
    timeZone: 'germany',
    place: 'Mackenbach',
    placeId: null,
    reminderMinutes: 60,
    eventId: null,
  });
  seedFavoritePlaces(dependencies);
  seedEmergencyAddress(dependencies);
  await seedPartner(dependencies);
  // Written last, so the partner lacks it and the next sync message carries the entry table.
  saveTaskNotes(dependencies, { taskId: SAMPLE_TASK_ID, notes: 'Ask the neighbors first' });
}

export function seedUnreadableDatabase({ databaseFile }: Pick<Dependencies, 'databaseFile'>): void {
  databaseFile.replaceContent(new Uint8Array(4096).fill(0xff));
}

export function seedNewerDatabase({ database }: Pick<Dependencies, 'database'>): void {
  database.executeScript('PRAGMA user_version = 9999');
}
