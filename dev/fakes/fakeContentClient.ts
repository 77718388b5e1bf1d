import { builtInContent } from '../../src/services/content/contentRepository';
import type { BundleDownload, ContentClient } from '../../src/services/device/contentClient';

export type FakeContentClient = ContentClient & {
  /** The answer to every request. A pending promise simulates a slow network. */
  response: BundleDownload | Promise<BundleDownload>;
  /** The `currentVersion` of each request. */
  requestedVersions: number[];
  /** Serves the built-in bundle with its version incremented and `changes` applied. */
  publishBundle(changes?: Record<string, unknown>): void;
};

export function createFakeContentClient(): FakeContentClient {
  return {
    response: { status: 'notModified' },
    requestedVersions: [],
    publishBundle(changes) {
      const bundle = { ...builtInContent, version: builtInContent.version + 1, ...changes };
      this.response = { status: 'downloaded', bundleJson: JSON.stringify(bundle) };
    },
    async downloadBundle(currentVersion) {
      this.requestedVersions.push(currentVersion);
      return this.response;
    },
  };
}
