import { createHttpContentClient } from '../../content/httpContentClient';
import type { ContentDependencies } from '../../device/groups/contentDependencies';
import { getRelayUrl } from '../relayUrl';

export function createNativeContentDependencies(): ContentDependencies {
  return { contentClient: createHttpContentClient(getRelayUrl) };
}
