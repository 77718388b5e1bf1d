import { createFakeContentClient, type FakeContentClient } from '../fakeContentClient';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeContentDependencies = { contentClient: FakeContentClient };

export function createFakeContentDependencies(_core: FakeCoreDependencies): FakeContentDependencies {
  return { contentClient: createFakeContentClient() };
}
