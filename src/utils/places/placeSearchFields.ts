import type { Place } from '../content/placeSchema';
import type { SearchFields } from '../search/textIndex';

export function getPlaceSearchFields(place: Place): SearchFields {
  return {
    title: place.name,
    keywords: [...place.keywords, place.category].join(' '),
    summary: [place.area, place.building, place.address].join(' '),
    body: place.description,
  };
}
