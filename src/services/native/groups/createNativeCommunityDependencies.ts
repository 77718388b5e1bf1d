import type { CommunityDependencies } from '../../device/groups/communityDependencies';

export function createNativeCommunityDependencies(): CommunityDependencies {
  return {};
}
