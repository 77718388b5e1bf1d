import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../config/map';
import { EARTH_RADIUS_MILES, RADIANS_PER_DEGREE, type Coordinates } from '../places/distance';

/** The center of a Web Mercator map on which the world is TILE_SIZE * 2^zoom points wide, as in Google Maps. */
export type MapCamera = Coordinates & { zoom: number };
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

export const TILE_SIZE = 256;

/** The share of the viewport that fitted positions span. */
const FIT_RATIO = 0.55;
const SCALE_BAR_MILES = [20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05];
const MIN_SCALE_BAR_MILES = 0.02;
const MAX_SCALE_BAR_WIDTH = 90;

export function projectToWorld({ lat, lon }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: (0.5 + lon / 360) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

/** Returns the position of `coordinates` relative to the top left corner of a viewport of `size`. */
export function projectToViewport(coordinates: Coordinates, camera: MapCamera, size: Size): Point {
  const point = projectToWorld(coordinates, camera.zoom);
  const center = projectToWorld(camera, camera.zoom);
  return { x: point.x - center.x + size.width / 2, y: point.y - center.y + size.height / 2 };
}

/** Moves the center by `offset` points. Positive values move east and south. */
export function panCamera(camera: MapCamera, offset: Point): MapCamera {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const center = projectToWorld(camera, camera.zoom);
  const mercatorY = (0.5 - (center.y + offset.y) / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lon: ((center.x + offset.x) / worldSize - 0.5) * 360,
    zoom: camera.zoom,
  };
}

export function zoomCamera(camera: MapCamera, zoomDelta: number): MapCamera {
  return { ...camera, zoom: Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, camera.zoom + zoomDelta)) };
}

/** Returns the camera that shows all of `positions`, with a margin for their pins. */
export function fitCamera(positions: readonly Coordinates[], size: Size): MapCamera {
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lon }) => lon);
  const northWest = { lat: Math.max(...latitudes), lon: Math.min(...longitudes) };
  const southEast = { lat: Math.min(...latitudes), lon: Math.max(...longitudes) };
  const topLeft = projectToWorld(northWest, 0);
  const bottomRight = projectToWorld(southEast, 0);
  const scale = Math.min(size.width / (bottomRight.x - topLeft.x), size.height / (bottomRight.y - topLeft.y));
  const center = { lat: (northWest.lat + southEast.lat) / 2, lon: (northWest.lon + southEast.lon) / 2 };
  return zoomCamera({ ...center, zoom: 0 }, Math.log2(scale * FIT_RATIO));
}

/** Returns the longest round distance whose bar fits MAX_SCALE_BAR_WIDTH. */
export function calculateScaleBar({ lat, zoom }: MapCamera): { miles: number; width: number } {
  const parallelMiles = 2 * Math.PI * EARTH_RADIUS_MILES * Math.cos(lat * RADIANS_PER_DEGREE);
  const pointsPerMile = (TILE_SIZE * 2 ** zoom) / parallelMiles;
  const miles =
    SCALE_BAR_MILES.find((candidate) => candidate * pointsPerMile <= MAX_SCALE_BAR_WIDTH) ??
    MIN_SCALE_BAR_MILES;
  return { miles, width: miles * pointsPerMile };
}
