import type { DatedItem } from '../calendar/datedItem';
import { convertToTimestampMs, convertToWallClock, type TimeZone } from '../calendar/wallClock';
import { getKeyEvent, KEY_DAY_TITLES } from '../checklist/countdown';
import type { Move } from '../checklist/household';
import type { Checklist } from '../checklist/task';
import type { ClaimDate } from '../claims/claimDates';
import type { MailByDate } from '../letters/listMailByDates';
import { getAppointmentRoute, type Appointment } from './appointment';
import { getStartTimestampMs, isUpcoming } from './appointmentTime';
import { listDeadlines } from './listDeadlines';

/** The stored data from which both the agenda and the reminder schedule are derived. */
export type DateSources = {
  checklist: Pick<Checklist, 'household' | 'tasks'>;
  appointments: readonly Appointment[];
  claimDates: readonly ClaimDate[];
  mailByDates: readonly MailByDate[];
};

type DateKind = 'keyDate' | 'deadline' | 'claim' | 'letter' | 'handDelivery';

export type AgendaItem = DatedItem & ({ kind: DateKind } | { kind: 'appointment'; appointment: Appointment });

export type Agenda = {
  /** Deadlines, claims and letters that are still open after their date. */
  overdueItems: AgendaItem[];
  upcomingItems: AgendaItem[];
  /** Appointments and the key date, latest first. */
  pastItems: AgendaItem[];
};

function listKeyDates({ phase, keyDate }: Move): DatedItem[] {
  if (phase === 'settled' || keyDate === null) return [];
  return [{ id: phase, date: keyDate, title: KEY_DAY_TITLES[getKeyEvent(phase)], route: '/forms/move' }];
}

function createDateItems(kind: DateKind, items: readonly DatedItem[]): AgendaItem[] {
  return items.map((item) => ({ ...item, kind }));
}

function createLetterItem(item: MailByDate): AgendaItem {
  return item.isTooLateToMail
    ? { ...item, kind: 'handDelivery', date: item.arriveByDate }
    : { ...item, kind: 'letter' };
}

function createAppointmentItem(appointment: Appointment): AgendaItem {
  const { id, date, title } = appointment;
  return { kind: 'appointment', id, date, title, route: getAppointmentRoute(id), appointment };
}

/** An item without a time precedes the timed ones of its date. */
function sortByStart(items: readonly AgendaItem[], phoneTimeZone: TimeZone): AgendaItem[] {
  const getStartMs = (item: AgendaItem): number =>
    item.kind === 'appointment' && item.appointment.time !== null
      ? getStartTimestampMs(item.appointment, phoneTimeZone)
      : convertToTimestampMs({ date: item.date, time: '00:00' }, phoneTimeZone);
  return items
    .map((item) => ({ item, startMs: getStartMs(item) }))
    .sort((left, right) => left.startMs - right.startMs)
    .map(({ item }) => item);
}

export function buildAgenda(sources: DateSources, nowMs: number, phoneTimeZone: TimeZone): Agenda {
  const today = convertToWallClock(nowMs, phoneTimeZone).date;
  const openDeadlines = listDeadlines(sources.checklist.tasks).filter((deadline) => deadline.isOpen);
  const items = [
    ...createDateItems('keyDate', listKeyDates(sources.checklist.household)),
    ...createDateItems('deadline', openDeadlines),
    ...createDateItems('claim', sources.claimDates),
    ...sources.mailByDates.map(createLetterItem),
    ...sources.appointments.map(createAppointmentItem),
  ];

  function selectGroup(item: AgendaItem): keyof Agenda {
    if (item.kind === 'appointment') {
      return isUpcoming(item.appointment, nowMs, phoneTimeZone) ? 'upcomingItems' : 'pastItems';
    }
    if (item.date >= today) return 'upcomingItems';
    return item.kind === 'keyDate' ? 'pastItems' : 'overdueItems';
  }

  const agenda: Agenda = { overdueItems: [], upcomingItems: [], pastItems: [] };
  for (const item of sortByStart(items, phoneTimeZone)) agenda[selectGroup(item)].push(item);
  agenda.pastItems.reverse();
  return agenda;
}
