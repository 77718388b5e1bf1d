import type { CommunityDependencies } from '../../../src/services/device/groups/communityDependencies';
import { createFakeLocationProvider, type FakeLocationProvider } from '../fakeLocationProvider';
import { createFakeTileMap, type FakeTileMap } from '../fakeTileMap';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeCommunityDependencies = CommunityDependencies & {
  locationProvider: FakeLocationProvider;
  tileMap: FakeTileMap;
};

export function createFakeCommunityDependencies(_core: FakeCoreDependencies): FakeCommunityDependencies {
  const tileMap = createFakeTileMap();
  return { locationProvider: createFakeLocationProvider(), tileMap, TileMapView: tileMap.View };
}
