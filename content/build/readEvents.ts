import * as v from 'valibot';
import { isoDateSchema } from '../../src/utils/calendar/isoDate';
import { eventSchema, type CommunityEvent } from '../../src/utils/content/eventSchema';
import { getStartDate } from '../../src/utils/events/eventDates';
import { compareStrings } from '../../src/utils/text/compareStrings';
import type { ContentReader } from './ContentReader';

const occurrenceSchema = v.pipe(
  v.strictObject({
    ...v.pick(eventSchema, ['start', 'isConfirmed']).entries,
    end: v.optional(isoDateSchema),
  }),
  v.transform((occurrence) => ({ ...occurrence, end: occurrence.end ?? getStartDate(occurrence) })),
  v.check((occurrence) => occurrence.end >= getStartDate(occurrence), 'Expected end on or after start'),
);

/** The editor describes an event once and lists its dates. */
const eventSeriesSchema = v.strictObject({
  ...v.omit(eventSchema, ['start', 'end', 'isConfirmed']).entries,
  dates: v.pipe(
    v.array(occurrenceSchema),
    v.check(
      (dates) => new Set(dates.map(getStartDate)).size === dates.length,
      'Expected each start date once',
    ),
  ),
});

/** Returns one event per listed date, in date order. */
export function readEvents(reader: ContentReader): CommunityEvent[] {
  return reader
    .readRecords('events.yaml', eventSeriesSchema)
    .flatMap(({ dates, ...series }) =>
      dates.map((occurrence) => ({
        ...series,
        ...occurrence,
        id: `${series.id}-${getStartDate(occurrence)}`,
      })),
    )
    .sort((left, right) => compareStrings(left.start, right.start));
}
