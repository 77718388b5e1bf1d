import Supercluster, { type PointFeature } from 'supercluster';
import { groupItems } from '../collections/groupItems';
import type { Place } from '../content/placeSchema';
import type { Coordinates } from '../places/distance';
import { panCamera, TILE_SIZE, type MapCamera, type Size } from './camera';

type PointProperties = { places: Place[] };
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
const CLUSTER_RADIUS = 56;

/** Merges the places that have identical coordinates. */
export function listPlacePoints(places: readonly Place[]): PlacePoint[] {
  return [...groupItems(places, (place) => place.lat)].flatMap(([lat, placesAtLatitude]) =>
    [...groupItems(placesAtLatitude, (place) => place.lon)].map(([lon, pointPlaces]): PlacePoint => ({
      type: 'Feature',
      properties: { places: pointPlaces },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );
}

function getPinCaption(places: Place[]): string {
  const groups = groupItems(places, (place) => (places.length === 1 ? place.name : place.area));
  const [largestGroup] = [...groups].sort((left, right) => right[1].length - left[1].length);
  return largestGroup?.[0] ?? '';
}

function createPin([lon = 0, lat = 0]: number[], places: Place[], isCluster: boolean): MapPin {
  return { id: `${lat},${lon}`, lat, lon, places, caption: getPinCaption(places), isCluster };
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
    .map(({ geometry, properties }) => {
      if ('places' in properties) return createPin(geometry.coordinates, properties.places, false);
      const places = index
        .getLeaves(properties.cluster_id, Infinity)
        .flatMap((leaf) => leaf.properties.places);
      return createPin(geometry.coordinates, places, true);
    })
    .sort((left, right) => right.places.length - left.places.length);
}
