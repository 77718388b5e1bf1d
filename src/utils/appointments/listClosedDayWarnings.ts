import { getWeekdayIndex, SUNDAY_INDEX, type IsoDate } from '../calendar/isoDate';
import type { Holiday } from '../content/holidaySchema';
import { formatHolidayTitle, HOLIDAY_LABELS } from '../holidays/formatHolidayTitle';
import { joinDetails } from '../text/joinDetails';

type ClosedDayWarning = { badgeLabel: string; title: string; message: string };

const SUNDAY_WARNING: ClosedDayWarning = {
  badgeLabel: 'Sunday',
  title: 'That’s a Sunday.',
  message: 'German shops and most offices are closed.',
};

const HOLIDAY_MESSAGES = {
  DE: 'German shops and offices are closed.',
  US: 'Most offices on base are closed.',
};

function describeHoliday(holiday: Holiday): ClosedDayWarning {
  return {
    badgeLabel: joinDetails([holiday.name, HOLIDAY_LABELS[holiday.country]]),
    title: formatHolidayTitle(holiday),
    message: HOLIDAY_MESSAGES[holiday.country],
  };
}

export function listClosedDayWarnings(date: IsoDate, holidays: readonly Holiday[]): ClosedDayWarning[] {
  const warnings = holidays.filter((holiday) => holiday.date === date).map(describeHoliday);
  return warnings.length === 0 && getWeekdayIndex(date) === SUNDAY_INDEX ? [SUNDAY_WARNING] : warnings;
}
