import type { CommunityDependencies } from '../../../src/services/device/groups/communityDependencies';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';

export function createPreviewCommunityOverrides(_fakes: FakeDependencies): Partial<CommunityDependencies> {
  return { TileMapView: null };
}
