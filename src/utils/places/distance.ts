import type { Place } from '../content/placeSchema';

export type Coordinates = { lat: number; lon: number };

export const EARTH_RADIUS_MILES = 3958.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** An approximate pin can be off by nearly this much, so a smaller figure would mislead. */
const MIN_APPROXIMATE_MILES = 3;

/** Returns the great-circle distance (haversine formula). */
export function calculateDistanceMiles(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine));
}

/** "1.2 mi" for an exact pin. An approximate pin gets no decimal: "About 5 mi". */
export function describeDistance(
  place: Pick<Place, 'lat' | 'lon' | 'pinAccuracy'>,
  position: Coordinates,
): string {
  const miles = calculateDistanceMiles(position, place);
  if (place.pinAccuracy === 'exact') return `${miles.toFixed(miles < 10 ? 1 : 0)} mi`;
  return miles < MIN_APPROXIMATE_MILES ? 'In your area' : `About ${Math.round(miles)} mi`;
}

export function sortByDistance(places: readonly Place[], position: Coordinates): Place[] {
  return places
    .map((place) => ({ place, miles: calculateDistanceMiles(position, place) }))
    .sort((left, right) => left.miles - right.miles)
    .map(({ place }) => place);
}
