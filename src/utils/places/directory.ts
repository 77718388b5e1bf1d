import type { Place, PlaceCategory } from '../content/placeSchema';
import { sortByDistance, type Coordinates } from './distance';

/** A null field matches every place. */
export type PlaceFilter = {
  category: PlaceCategory | null;
  onBase: boolean | null;
  isFavoritesOnly: boolean;
};

export const EMPTY_PLACE_FILTER: PlaceFilter = { category: null, onBase: null, isFavoritesOnly: false };

export function filterPlaces(
  places: readonly Place[],
  filter: PlaceFilter,
  favoriteIds: readonly string[],
): Place[] {
  return places.filter(
    (place) =>
      (filter.category === null || place.category === filter.category) &&
      (filter.onBase === null || place.onBase === filter.onBase) &&
      (!filter.isFavoritesOnly || favoriteIds.includes(place.id)),
  );
}

type DirectoryOrder = {
  /** Sorts by distance from this position. */
  origin: Coordinates | null;
  /** Keeps the order of search results. */
  isRanked: boolean;
  favoriteIds: readonly string[];
};

/** Each place is in one section, and a section may be empty. */
export function groupDirectoryPlaces(
  places: Place[],
  { origin, isRanked, favoriteIds }: DirectoryOrder,
): { title: string; items: Place[] }[] {
  if (origin) return [{ title: 'Closest to you', items: sortByDistance(places, origin) }];
  if (isRanked) return [{ title: 'Best matches', items: places }];
  const otherPlaces = places.filter(({ id }) => !favoriteIds.includes(id));
  return [
    { title: 'Your favorites', items: places.filter(({ id }) => favoriteIds.includes(id)) },
    { title: 'On base', items: otherPlaces.filter(({ onBase }) => onBase) },
    { title: 'Off base', items: otherPlaces.filter(({ onBase }) => !onBase) },
  ];
}
