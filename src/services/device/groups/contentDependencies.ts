import type { ContentClient } from '../contentClient';

export type ContentDependencies = { contentClient: ContentClient };
