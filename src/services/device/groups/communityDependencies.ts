import type { LocationProvider } from '../locationProvider';
import type { TileMapView } from '../tileMapView';

export type CommunityDependencies = {
  locationProvider: LocationProvider;
  /** Null in a build without a Google Maps key. */
  TileMapView: TileMapView | null;
};
