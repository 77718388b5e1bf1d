import * as v from 'valibot';
import { isoDateSchema } from '../calendar/isoDate';
import { idSchema, sourceIdsSchema, textSchema } from './fieldSchemas';

const eventStartSchema = v.pipe(
  v.string(),
  v.check(
    (text) => v.is(isoDateSchema, text.slice(0, 10)) && /^(T([01]\d|2[0-3]):[0-5]\d)?$/.test(text.slice(10)),
    'Expected an existing date as yyyy-MM-dd or yyyy-MM-ddTHH:mm',
  ),
);

/** One occurrence of an event. */
export const eventSchema = v.strictObject({
  id: idSchema,
  title: textSchema,
  description: textSchema,
  place: textSchema,
  placeId: v.optional(idSchema),
  /** German local time. The time of day is omitted if it is unknown. */
  start: eventStartSchema,
  /** The last day, inclusive. */
  end: isoDateSchema,
  /** Shown instead of `start` and `end`, which then only bound the period in which the event is listed. */
  season: v.optional(textSchema),
  /** The organizer has published the date. Otherwise it is calculated from earlier years. */
  isConfirmed: v.optional(v.boolean(), false),
  sourceIds: sourceIdsSchema,
});

export type CommunityEvent = v.InferOutput<typeof eventSchema>;
