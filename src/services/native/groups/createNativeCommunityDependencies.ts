import type { CommunityDependencies } from '../../device/groups/communityDependencies';
import { nativeLocationProvider } from '../nativeLocationProvider';
import { hasGoogleMapsKey, NativeTileMap } from '../NativeTileMap';

export function createNativeCommunityDependencies(): CommunityDependencies {
  return { locationProvider: nativeLocationProvider, TileMapView: hasGoogleMapsKey() ? NativeTileMap : null };
}
