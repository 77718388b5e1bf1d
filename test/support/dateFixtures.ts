import { createFakeClock } from '../../dev/fakes/fakeClock';
import { entryKeys } from '../../src/utils/checklist/entryKeys';
import { buildTasks, createTemplate } from './checklistFixtures';

export const BERLIN = Object.assign(createFakeClock(), { timeZoneName: 'Europe/Berlin' });
export const CHICAGO = Object.assign(createFakeClock(), { timeZoneName: 'America/Chicago' });

export const ALLOWANCE_TEMPLATE = createTemplate('allowance', { moveInOffset: 90, isDeadline: true });

export function createAppointment(fields = {}) {
  return {
    id: 'briefing',
    title: 'Housing briefing',
    date: '2027-02-16',
    time: '09:00',
    timeZone: 'germany',
    place: 'Vogelweh',
    placeId: null,
    reminderMinutes: 60,
    eventId: null,
    ...fields,
  };
}

/** A household that plans on 1 January for an arrival on 14 February 2027. */
export function createChecklist(templates = [], { move = {}, moveInDate = null, doneIds = [] } = {}) {
  const household = { phase: 'incoming', keyDate: '2027-02-14', planStartDate: '2027-01-01', ...move };
  const tasks = buildTasks(templates, {
    move: household,
    values: { [entryKeys.getInputDateKey('move-in')]: moveInDate },
  });
  return {
    household,
    tasks: tasks.map((task) => (doneIds.includes(task.id) ? { ...task, state: 'done' } : task)),
  };
}

export function createSources(sources = {}) {
  return {
    checklist: createChecklist(),
    appointments: [],
    claimDates: [],
    mailByDates: [],
    holidays: [],
    dailyHour: null,
    notifyDeadlines: true,
    firstSeenTimestamps: {},
    ...sources,
  };
}

/** Formats the `timestampMs` of each record as "yyyy-MM-dd HH:mm", with Intl as an independent reference. */
export function listWallClockTimes(records, { timeZoneName }) {
  return records.map(({ timestampMs }) =>
    new Date(timestampMs).toLocaleString('sv-SE', { timeZone: timeZoneName }).slice(0, 16),
  );
}
