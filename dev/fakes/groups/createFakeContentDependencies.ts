import type { ContentDependencies } from '../../../src/services/device/groups/contentDependencies';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeContentDependencies = ContentDependencies;

export function createFakeContentDependencies(_core: FakeCoreDependencies): FakeContentDependencies {
  return {};
}
