import * as v from 'valibot';
import {
  holidayClosureSchema,
  specialDaySchema,
  typicalHoursSchema,
} from '../../src/utils/content/closureSchema';
import { contactListSchema, type CommunityContent } from '../../src/utils/content/communitySchema';
import {
  contactSchema,
  dsnPrefixSchema,
  emergencyPhraseSchema,
  emergencyTipSchema,
  type Contact,
} from '../../src/utils/content/emergencySchema';
import { PLACE_CATEGORIES, placeSchema, type Place } from '../../src/utils/content/placeSchema';
import { sourceSchema } from '../../src/utils/content/sourceSchema';
import type { ContentReader } from './ContentReader';
import { readEvents } from './readEvents';

const CONTACTS_FILE = 'emergency/contacts.yaml';

function checkVettedPlaces(reader: ContentReader, places: Place[]): void {
  const sources = v.parse(v.array(sourceSchema), reader.collections.get('sources'));
  for (const place of places.filter(({ vetted }) => vetted)) {
    const firstSource = sources.find(({ id }) => id === place.sourceIds[0]);
    if (!firstSource?.date) reader.reportError(place, 'vetted', 'Expected a dated source first in sourceIds');
  }
}

function readPlaces(reader: ContentReader): Place[] {
  const places = reader.readRecords('places', placeSchema);
  checkVettedPlaces(reader, places);
  const getCategoryIndex = (place: Place): number => PLACE_CATEGORIES.indexOf(place.category);
  return places.toSorted((left, right) => getCategoryIndex(left) - getCategoryIndex(right));
}

function readContacts(reader: ContentReader): Contact[] {
  const contacts = reader.readRecords(CONTACTS_FILE, contactSchema);
  for (const { message } of v.safeParse(contactListSchema, contacts).issues ?? []) {
    reader.errors.push({ file: CONTACTS_FILE, field: 'highlight', message });
  }
  return contacts;
}

/** `reader` must have read the sources. */
export function readCommunityContent(reader: ContentReader): CommunityContent {
  return {
    places: readPlaces(reader),
    contacts: readContacts(reader),
    emergencyPhrases: reader.readRecords('emergency/phrases.yaml', emergencyPhraseSchema),
    emergencyTips: reader.readRecords('emergency/tips.yaml', emergencyTipSchema),
    dsnPrefixes: reader.readRecords('emergency/dsn-prefixes.yaml', dsnPrefixSchema),
    events: readEvents(reader),
    holidayClosures: reader.readRecords('holiday-closures.yaml', holidayClosureSchema),
    specialDays: reader.readRecords('special-days.yaml', specialDaySchema),
    typicalHours: reader.readRecords('typical-hours.yaml', typicalHoursSchema),
  };
}
