import { saveExpense } from '../../src/services/budget/expenseRepository';
import { saveCustomTask, saveTaskNotes } from '../../src/services/checklist/checklistRepository';
import { saveStay } from '../../src/services/claims/stayRepository';
import { getToday } from '../../src/services/device/clock';
import { addCalendarDays, listConsecutiveDates, type IsoDate } from '../../src/utils/calendar/isoDate';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import { seedAppointments, seedGrantedNotifications } from './appointments';
import { seedIncomingFamily } from './households';
import { seedLetters } from './letters';
import { createExpense, createStay } from './support/moneyRecords';
import { seedReceipt } from './support/seedReceipt';

const STAY_DAY_COUNT = 30;
const CUSTOM_TASK_COUNT = 5;

function createRandomAmountCents(): number {
  return 500 + Math.floor(Math.random() * 20_000);
}

/** A stay with four receipts and one expense on each day. */
function seedLoggedStay(dependencies: FakeDependencies, checkInDate: IsoDate, isPaid: boolean): void {
  const checkOutDate = addCalendarDays(checkInDate, STAY_DAY_COUNT);
  const filings = isPaid ? [{ firstDayNumber: 1, dayCount: STAY_DAY_COUNT, status: 'paid' as const }] : [];
  saveStay(
    dependencies.database,
    createStay({ allowance: 'tqsa', dayLimit: 90, checkInDate, checkOutDate, filings }),
  );
  for (const date of listConsecutiveDates(checkInDate, STAY_DAY_COUNT)) {
    saveExpense(dependencies.database, createExpense({ date, amountCents: createRandomAmountCents() }));
    for (const kind of ['lodging', 'breakfast', 'lunch', 'dinner'] as const) {
      seedReceipt(dependencies, { date, kind, amountCents: createRandomAmountCents() });
    }
  }
}

function seedScaledHousehold(dependencies: FakeDependencies, scale: number): void {
  const today = getToday(dependencies.clock);
  seedIncomingFamily(dependencies);
  seedGrantedNotifications(dependencies);
  for (let index = 0; index < scale; index++) {
    seedLoggedStay(dependencies, addCalendarDays(today, 1 - (index + 1) * STAY_DAY_COUNT), index > 0);
    seedLetters(dependencies);
    seedAppointments(dependencies);
  }
  for (const dueDate of listConsecutiveDates(addCalendarDays(today, 3), scale * CUSTOM_TASK_COUNT)) {
    const taskId = dependencies.randomSource.createUuid();
    saveCustomTask(dependencies, {
      taskId,
      definition: { title: `Errand for ${dueDate}`, dueDate, assignee: 'any' },
    });
    saveTaskNotes(dependencies, {
      taskId,
      notes: 'Bring two copies of the orders and the confirmation number.',
    });
  }
}

/** 120 receipts, 30 expenses, and 5 each of letters, appointments and own tasks. */
export function seedUsualHousehold(dependencies: FakeDependencies): void {
  seedScaledHousehold(dependencies, 1);
}

export function seedTenfoldHousehold(dependencies: FakeDependencies): void {
  seedScaledHousehold(dependencies, 10);
}
