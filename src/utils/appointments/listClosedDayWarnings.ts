import { getWeekdayIndex, SUNDAY_INDEX, type IsoDate } from '../calendar/isoDate';
import type { Holiday } from '../content/holidaySchema';

type ClosedDayWarning = { badgeLabel: string; title: string; message: string };

const SUNDAY_WARNING: ClosedDayWarning = {
  badgeLabel: 'Sunday',
  title: 'That’s a Sunday.',
  message: 'German shops and most offices are closed.',
};

const HOLIDAY_TEXTS = {
  DE: { kind: 'German holiday', message: 'German shops and offices are closed.' },
  US: { kind: 'US federal holiday', message: 'Most offices on base are closed.' },
};

function describeHoliday({ name, country }: Holiday): ClosedDayWarning {
  const { kind, message } = HOLIDAY_TEXTS[country];
  return { badgeLabel: `${name} · ${kind}`, title: `That’s ${name}, a ${kind}.`, message };
}

export function listClosedDayWarnings(date: IsoDate, holidays: readonly Holiday[]): ClosedDayWarning[] {
  const warnings = holidays.filter((holiday) => holiday.date === date).map(describeHoliday);
  return warnings.length === 0 && getWeekdayIndex(date) === SUNDAY_INDEX ? [SUNDAY_WARNING] : warnings;
}
