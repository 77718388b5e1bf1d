import type { ContentDependencies } from '../../../src/services/device/groups/contentDependencies';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';

export function createPreviewContentOverrides(_fakes: FakeDependencies): Partial<ContentDependencies> {
  return {};
}
