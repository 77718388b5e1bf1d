import type { CommunityDependencies } from '../../../src/services/device/groups/communityDependencies';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeCommunityDependencies = CommunityDependencies;

export function createFakeCommunityDependencies(_core: FakeCoreDependencies): FakeCommunityDependencies {
  return {};
}
