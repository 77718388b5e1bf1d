import { createHttpContentClient } from '../../../src/services/content/httpContentClient';
import type { ContentDependencies } from '../../../src/services/device/groups/contentDependencies';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';
import { readPreviewRelayUrl } from '../relayUrl';

export function createPreviewContentOverrides(_fakes: FakeDependencies): Partial<ContentDependencies> {
  const relayUrl = readPreviewRelayUrl();
  return relayUrl ? { contentClient: createHttpContentClient(() => relayUrl) } : {};
}
