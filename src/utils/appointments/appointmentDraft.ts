import { MAX_APPOINTMENT_PLACE_LENGTH, MAX_APPOINTMENT_TITLE_LENGTH } from '../../config/appointmentLimits';
import type { IsoDate } from '../calendar/isoDate';
import type { TimeZone } from '../calendar/wallClock';
import type { Move } from '../checklist/household';
import type { Place } from '../content/placeSchema';
import {
  DEFAULT_REMINDER_MINUTES,
  type Appointment,
  type AppointmentTime,
  type AppointmentTimeZone,
} from './appointment';
import { suggestTimeZone } from './appointmentTime';

export type AppointmentDraft = Omit<Appointment, 'id' | 'date' | 'timeZone'> & {
  date: IsoDate | null;
  /** Null until the user chooses; the date and the place then decide. */
  timeZone: AppointmentTimeZone | null;
};

type DraftErrors = Partial<Record<keyof AppointmentDraft, string>>;

/** Includes the area, so that a reminder or a calendar entry says where to go. */
export function formatPlace({ name, area }: Pick<Place, 'name' | 'area'>): string {
  return name.includes(area) ? name : `${name}, ${area}`;
}

export function createDraft(title: string, place?: Place): AppointmentDraft {
  return {
    title,
    date: null,
    time: null,
    timeZone: null,
    place: place ? formatPlace(place) : '',
    placeId: place?.id ?? null,
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    eventId: null,
  };
}

export function validateDraft({ title, date, place }: AppointmentDraft): DraftErrors {
  const errors: DraftErrors = {};
  if (title.trim() === '') errors.title = 'Say what the appointment is for.';
  if (title.trim().length > MAX_APPOINTMENT_TITLE_LENGTH) {
    errors.title = `Keep the title to ${MAX_APPOINTMENT_TITLE_LENGTH} characters.`;
  }
  if (date === null) errors.date = 'Choose the day of the appointment.';
  if (place.trim().length > MAX_APPOINTMENT_PLACE_LENGTH) {
    errors.place = `Keep the place to ${MAX_APPOINTMENT_PLACE_LENGTH} characters.`;
  }
  return errors;
}

/** Returns null while `draft.date` is unset. Every directory entry is in Germany. */
export function resolveDraftTime(
  draft: AppointmentDraft,
  move: Move,
  phoneTimeZone: TimeZone,
): AppointmentTime | null {
  const { date, time, placeId } = draft;
  if (date === null) return null;
  const defaultTimeZone = placeId === null ? suggestTimeZone(date, move, phoneTimeZone) : 'germany';
  return { date, time, timeZone: draft.timeZone ?? defaultTimeZone };
}

export function completeDraft(
  draft: AppointmentDraft,
  move: Move,
  phoneTimeZone: TimeZone,
): Omit<Appointment, 'id'> {
  const appointmentTime = resolveDraftTime(draft, move, phoneTimeZone);
  if (appointmentTime === null) throw new Error('completeDraft: expected a validated draft, got date=null');
  return { ...draft, ...appointmentTime, title: draft.title.trim(), place: draft.place.trim() };
}
