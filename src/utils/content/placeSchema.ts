import * as v from 'valibot';
import { parseWeeklyHours } from '../places/weeklyHours';
import { idSchema, sourceEntries, textSchema } from './fieldSchemas';
import { confirmedOnSchema, dsnSchema, e164Schema } from './phoneSchemas';

/** In the order in which the app lists them. */
export const PLACE_CATEGORIES = [
  'offices',
  'housing',
  'medical',
  'groceries',
  'dining',
  'schools',
  'pets',
  'recycling',
  'services',
  'transport',
  'sights',
  'installations',
] as const;

const hoursSchema = v.pipe(
  v.string(),
  v.check(
    (text) => text === '' || parseWeeklyHours(text) !== null,
    'Expected hours such as "Mon-Fri 08:00-12:00, 13:00-16:00; Sat 08:00-12:00", with each day once',
  ),
);

export const placeSchema = v.strictObject({
  id: idSchema,
  name: textSchema,
  category: v.picklist(PLACE_CATEGORIES),
  description: textSchema,
  /** Search terms that the name and description lack. */
  keywords: v.optional(v.array(textSchema), []),
  onBase: v.boolean(),
  /** The installation or town. */
  area: textSchema,
  building: v.optional(textSchema),
  address: v.optional(textSchema),
  // The bounds enclose Germany, so swapped or mistyped coordinates fail the build.
  lat: v.pipe(v.number(), v.minValue(47), v.maxValue(55)),
  lon: v.pipe(v.number(), v.minValue(5), v.maxValue(16)),
  /** `site` marks the installation and `town` the surrounding district; neither is used for directions. */
  pinAccuracy: v.picklist(['exact', 'site', 'town']),
  phone: v.optional(e164Schema),
  dsn: v.optional(dsnSchema),
  confirmedOn: confirmedOnSchema,
  /** German local time, in the syntax of parseWeeklyHours. Empty if unknown. */
  hours: v.optional(hoursSchema, ''),
  hoursNote: v.optional(textSchema),
  /** Applies to US federal holidays on base and to German holidays off base. */
  closesOnHolidays: v.optional(v.boolean(), true),
  closesOnLastWorkday: v.optional(v.boolean(), false),
  /** Lists the place on the Emergency screen, with this text. */
  emergencyRoomNote: v.optional(textSchema),
  /** Lists the place under Events as well. */
  isWeeklyEvent: v.optional(v.boolean(), false),
  /** Checked against a dated official source, which must be the first of `sourceIds`. */
  vetted: v.optional(v.boolean(), false),
  communitySourced: v.optional(v.boolean(), false),
  ...sourceEntries,
});

export type Place = v.InferOutput<typeof placeSchema>;
export type PlaceCategory = Place['category'];
