import type { Place } from '../content/placeSchema';

/** A `search` lets the user pick the match in the maps app, because the exact location is unknown. */
type MapsTarget = { kind: 'directions' | 'search'; query: string };

/** Matches "Lauterstraße 2, ...", but not a street or town alone. */
const HOUSE_NUMBER_PATTERN = / \d{1,3}[a-z]?,/;

/** The coordinates of an approximate pin are never part of the result. */
export function getMapsTarget(place: Place, places: readonly Place[]): MapsTarget {
  if (place.pinAccuracy === 'exact') return { kind: 'directions', query: `${place.lat},${place.lon}` };
  if (place.address && HOUSE_NUMBER_PATTERN.test(place.address)) {
    return { kind: 'directions', query: `${place.address}, Germany` };
  }
  // Maps apps know the installations, but few of the offices on them.
  const installation = places.find(
    ({ category, area }) => category === 'installations' && area === place.area,
  );
  if (place.onBase && installation) return { kind: 'search', query: `${installation.name}, Germany` };
  return { kind: 'search', query: `${place.name}, ${place.address ?? place.area}, Germany` };
}

export function buildMapsUrl({ kind, query }: MapsTarget, operatingSystem: string): string {
  const encodedQuery = encodeURIComponent(query.replace(/[()]/g, '')); // A geo: URI reads parentheses as a label.
  if (operatingSystem !== 'ios') return `geo:0,0?q=${encodedQuery}`;
  return `https://maps.apple.com/?${kind === 'directions' ? 'daddr' : 'q'}=${encodedQuery}`;
}
