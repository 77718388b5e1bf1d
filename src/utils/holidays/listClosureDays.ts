import type { IsoDate } from '../calendar/isoDate';
import type { ContentBundle } from '../content/bundleSchema';
import type { Holiday } from '../content/holidaySchema';
import { compareStrings } from '../text/compareStrings';

/** A public holiday or a special day, with the text that says what it closes. */
export type ClosureDay = Pick<Holiday, 'date' | 'name' | 'germanName' | 'country'> & {
  scope: Holiday['scope'] | 'specialDay';
  closures: string;
};

/** Returns the days from `today` on, in date order. */
export function listClosureDays(
  {
    holidays,
    holidayClosures,
    specialDays,
  }: Pick<ContentBundle, 'holidays' | 'holidayClosures' | 'specialDays'>,
  today: IsoDate,
): ClosureDay[] {
  const closuresByCountry = new Map(holidayClosures.map(({ country, summary }) => [country, summary]));
  const days: ClosureDay[] = [
    ...holidays.map((holiday) => ({ ...holiday, closures: closuresByCountry.get(holiday.country) ?? '' })),
    ...specialDays.flatMap(({ dates, name, germanName, closures }) =>
      dates.map((date): ClosureDay => ({
        date,
        name,
        germanName,
        closures,
        country: 'DE',
        scope: 'specialDay',
      })),
    ),
  ];
  return days
    .filter(({ date }) => date >= today)
    .sort((left, right) => compareStrings(left.date, right.date));
}
