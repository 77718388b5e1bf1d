import Supercluster, { type PointFeature } from 'supercluster';
import { groupItems } from '../collections/groupItems';
import type { Place } from '../content/placeSchema';
import type { Coordinates } from '../places/distance';
import { panCamera, TILE_SIZE, type MapCamera, type Size } from './camera';

/** `index` is the point's position in the list that supercluster loads. */
type PointProperties = Coordinates & { places: Place[]; index: number };
type PlacePoint = PointFeature<PointProperties>;

export type MapPin = Coordinates & {
  id: string;
  places: Place[];
  /** The name of the only place, otherwise the area that most of `places` are in. */
  caption: string;
  /** False if `places` share one point, which no zoom separates. */
  isCluster: boolean;
};

/** In screen points; larger than a pin's touch target. */
const CLUSTER_RADIUS = 52;

/** Merges the places that have identical coordinates. Points with more places come first. */
export function listPlacePoints(places: readonly Place[]): PlacePoint[] {
  return [...groupItems(places, (place) => place.lat)]
    .flatMap(([lat, placesAtLatitude]) =>
      [...groupItems(placesAtLatitude, (place) => place.lon)].map(([lon, group]) => ({ lat, lon, group })),
    )
    .sort((left, right) => right.group.length - left.group.length)
    .map(({ lat, lon, group }, index) => ({
      type: 'Feature',
      properties: { lat, lon, places: group, index },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    }));
}

function getPinCaption(places: Place[]): string {
  const groups = groupItems(places, (place) => (places.length === 1 ? place.name : place.area));
  const [largestGroup] = [...groups].sort((left, right) => right[1].length - left[1].length);
  return largestGroup?.[0] ?? '';
}

/**
 * Supercluster forms each cluster around its earliest point. Those points are at least CLUSTER_RADIUS apart,
 * which centroids are not, so pins positioned on them never overlap.
 */
function createPin(points: PointProperties[]): MapPin {
  const { lat, lon } = points.reduce((earliest, point) => (point.index < earliest.index ? point : earliest));
  const places = points.flatMap((point) => point.places);
  const id = `${lat},${lon},${places.length}`;
  return { id, lat, lon, places, caption: getPinCaption(places), isCluster: points.length > 1 };
}

/** Returns the pins within a viewport of `size`, those with the most places first. */
export function listVisiblePins(points: PlacePoint[], camera: MapCamera, size: Size): MapPin[] {
  // One level, with the radius scaled to `camera.zoom`, costs a fraction of the full zoom hierarchy.
  const index = new Supercluster<PointProperties, Record<never, never>>({
    radius: CLUSTER_RADIUS / 2 ** camera.zoom,
    extent: TILE_SIZE,
    maxZoom: 0,
  }).load(points);
  const southWest = panCamera(camera, { x: -size.width / 2, y: size.height / 2 });
  const northEast = panCamera(camera, { x: size.width / 2, y: -size.height / 2 });
  return index
    .getClusters([southWest.lon, southWest.lat, northEast.lon, northEast.lat], 0)
    .map(({ properties }) => {
      if ('places' in properties) return createPin([properties]);
      return createPin(index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties));
    })
    .sort((left, right) => right.places.length - left.places.length);
}
