import type { Place, PlaceCategory } from '../content/placeSchema';
import type { SearchFields } from '../search/textIndex';

/** What families call a whole category. Its own name is searchable too. */
const CATEGORY_KEYWORDS: Partial<Record<PlaceCategory, string>> = {
  dining: 'restaurant, eating out, date night',
  groceries: 'food store',
  sights: 'things to do, fun, activities, outing, attraction, sightseeing, weekend',
  transport: 'transportation, transit',
};

export function getPlaceSearchFields(place: Place): SearchFields {
  return {
    title: place.name,
    keywords: [...place.keywords, place.category, CATEGORY_KEYWORDS[place.category]].join(' '),
    summary: [place.area, place.building, place.address].join(' '),
    body: place.description,
  };
}
