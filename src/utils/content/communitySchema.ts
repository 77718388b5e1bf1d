import * as v from 'valibot';
import { holidayClosureSchema, specialDaySchema, typicalHoursSchema } from './closureSchema';
import { contactSchema, dsnPrefixSchema, emergencyPhraseSchema, emergencyTipSchema } from './emergencySchema';
import { eventSchema } from './eventSchema';
import { placeSchema } from './placeSchema';

/** Rejects a bundle that would remove the ambulance or police number from the Emergency screen. */
export const contactListSchema = v.pipe(
  v.array(contactSchema),
  v.check(
    (contacts) =>
      ['ambulance', 'police'].every((required) => contacts.some(({ highlight }) => highlight === required)),
    'Expected a contact with highlight "ambulance" and one with highlight "police"',
  ),
);

export const communityContentSchema = v.object({
  places: v.array(placeSchema),
  contacts: contactListSchema,
  emergencyPhrases: v.array(emergencyPhraseSchema),
  emergencyTips: v.array(emergencyTipSchema),
  dsnPrefixes: v.array(dsnPrefixSchema),
  events: v.array(eventSchema),
  holidayClosures: v.array(holidayClosureSchema),
  specialDays: v.array(specialDaySchema),
  typicalHours: v.array(typicalHoursSchema),
});

export type CommunityContent = v.InferOutput<typeof communityContentSchema>;
