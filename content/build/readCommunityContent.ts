import type { CommunityContent } from '../../src/utils/content/communitySchema';
import { placeSchema } from '../../src/utils/content/placeSchema';
import type { ContentReader } from './ContentReader';

export function readCommunityContent(reader: ContentReader): CommunityContent {
  return { places: reader.readRecords('places', placeSchema) };
}
