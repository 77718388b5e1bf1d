import type { ContentDependencies } from '../../device/groups/contentDependencies';

export function createNativeContentDependencies(): ContentDependencies {
  return {};
}
