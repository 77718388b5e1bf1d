import Supercluster from 'supercluster';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../config/map';
import { groupItems } from '../collections/groupItems';
import type { Place } from '../content/placeSchema';
import type { Coordinates } from '../places/distance';
import { panCamera, TILE_SIZE, type MapCamera, type Size } from './camera';

type PointProperties = { places: Place[] };
type ClusterIndex = Supercluster<PointProperties, Record<never, never>>;

export type MapPin = Coordinates & {
  id: string;
  places: Place[];
  /** The name of the only place, otherwise the area that most of `places` are in. */
  caption: string;
  /** The zoom at which a cluster splits. Null if `places` share one point, which no zoom separates. */
  expansionZoom: number | null;
};

/** In screen points; larger than a pin's touch target. */
const CLUSTER_RADIUS = 50;

export function createClusterIndex(places: readonly Place[]): ClusterIndex {
  const placesByPoint = groupItems(places, ({ lat, lon }) => `${lon},${lat}`);
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM - 1,
  });
  return index.load(
    [...placesByPoint].map(([pointKey, pointPlaces]) => ({
      type: 'Feature',
      properties: { places: pointPlaces },
      geometry: { type: 'Point', coordinates: pointKey.split(',').map(Number) },
    })),
  );
}

function getPinCaption(places: Place[]): string {
  const groups = groupItems(places, (place) => (places.length === 1 ? place.name : place.area));
  const [largestGroup] = [...groups].sort(([, left], [, right]) => right.length - left.length);
  return largestGroup?.[0] ?? '';
}

function createPin([lon = 0, lat = 0]: number[], places: Place[], expansionZoom: number | null): MapPin {
  return { id: `${lat},${lon}`, lat, lon, places, caption: getPinCaption(places), expansionZoom };
}

/** Returns the pins within a viewport of `size`, those with the most places first. */
export function listVisiblePins(index: ClusterIndex, camera: MapCamera, size: Size): MapPin[] {
  const southWest = panCamera(camera, { x: -size.width / 2, y: size.height / 2 });
  const northEast = panCamera(camera, { x: size.width / 2, y: -size.height / 2 });
  return index
    .getClusters([southWest.lon, southWest.lat, northEast.lon, northEast.lat], camera.zoom)
    .map(({ geometry, properties }): MapPin => {
      if ('places' in properties) return createPin(geometry.coordinates, properties.places, null);
      const places = index
        .getLeaves(properties.cluster_id, Infinity)
        .flatMap((leaf) => leaf.properties.places);
      return createPin(geometry.coordinates, places, index.getClusterExpansionZoom(properties.cluster_id));
    })
    .sort((left, right) => right.places.length - left.places.length);
}
