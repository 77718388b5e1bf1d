import { DATE_REMINDER_TIME } from '../../config/reminderLimits';
import { formatShortDate } from '../calendar/formatDate';
import { countDaysBetween, type IsoDate } from '../calendar/isoDate';
import { formatClockTime, type TimeZone } from '../calendar/wallClock';
import { formatCount } from '../text/formatCount';
import { joinDetails } from '../text/joinDetails';
import { REMINDER_OPTIONS, type Appointment } from './appointment';
import { formatAppointmentTime } from './appointmentTime';
import type { AgendaItem } from './buildAgenda';

const UPCOMING_LABELS = {
  deadline: 'Deadline',
  claim: 'Receipts',
  letter: 'Last day to mail',
  handDelivery: 'Last day to deliver',
};
const OVERDUE_LABELS = {
  deadline: 'Deadline was',
  claim: 'Since',
  letter: 'Mail-by date was',
  handDelivery: 'Had to arrive by',
};

/** "Today", "Tomorrow", "In 4 days", "2 days ago" */
export function formatRelativeDay(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return dayCount > 0 ? `In ${dayCount} days` : `${formatCount(-dayCount, 'day')} ago`;
}

export function describeReminder({ reminderMinutes, time }: Appointment): string {
  if (reminderMinutes === null) return 'No reminder';
  const option = REMINDER_OPTIONS.find(({ value }) => value === reminderMinutes);
  const leadText = `Reminder ${option?.label ?? formatCount(reminderMinutes, 'minute')} before`;
  return time === null ? `${leadText} ${formatClockTime(DATE_REMINDER_TIME)}` : leadText;
}

/** Returns the subtitle of the item's row. */
export function describeAgendaItem(item: AgendaItem, today: IsoDate, phoneTimeZone: TimeZone): string {
  if (item.kind === 'appointment') {
    const timeText = formatAppointmentTime(item.appointment, phoneTimeZone) ?? 'No time set';
    return joinDetails([timeText, item.appointment.place]);
  }
  if (item.kind === 'keyDate') return formatRelativeDay(item.date, today);
  if (item.date < today) return `${OVERDUE_LABELS[item.kind]} ${formatShortDate(item.date, today)}`;
  return joinDetails([UPCOMING_LABELS[item.kind], formatRelativeDay(item.date, today)]);
}
