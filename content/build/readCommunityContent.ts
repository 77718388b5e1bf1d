import type { CommunityContent } from '../../src/utils/content/communitySchema';
import {
  contactSchema,
  dsnPrefixSchema,
  emergencyPhraseSchema,
  emergencyTipSchema,
} from '../../src/utils/content/emergencySchema';
import { PLACE_CATEGORIES, placeSchema, type Place } from '../../src/utils/content/placeSchema';
import type { ContentReader } from './ContentReader';

function readPlaces(reader: ContentReader): Place[] {
  const getCategoryIndex = (place: Place): number => PLACE_CATEGORIES.indexOf(place.category);
  return reader
    .readRecords('places', placeSchema)
    .toSorted((left, right) => getCategoryIndex(left) - getCategoryIndex(right));
}

export function readCommunityContent(reader: ContentReader): CommunityContent {
  return {
    places: readPlaces(reader),
    contacts: reader.readRecords('emergency/contacts.yaml', contactSchema),
    emergencyPhrases: reader.readRecords('emergency/phrases.yaml', emergencyPhraseSchema),
    emergencyTips: reader.readRecords('emergency/tips.yaml', emergencyTipSchema),
    dsnPrefixes: reader.readRecords('emergency/dsn-prefixes.yaml', dsnPrefixSchema),
  };
}
