import { BUNDLE_DOWNLOAD_TIMEOUT_MS, MAX_BUNDLE_BYTES } from '../../config/contentRefreshLimits';
import { CONTENT_BUNDLE_PATH, formatBundleEtag } from '../../utils/sync/wireSchema';
import type { BundleDownload, ContentClient } from '../device/contentClient';

/** Counts the bytes as they arrive, because Content-Length gives the compressed size. */
async function readBundleBody(body: ReadableStream<Uint8Array>): Promise<BundleDownload> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let bundleJson = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > MAX_BUNDLE_BYTES) return { status: 'failed' };
    bundleJson += decoder.decode(chunk.value, { stream: true });
  }
  return { status: 'downloaded', bundleJson };
}

/** The request carries the current bundle version and nothing else about the phone or its user. */
export function createHttpContentClient(
  getRelayUrl: () => string,
  timeoutMs = BUNDLE_DOWNLOAD_TIMEOUT_MS,
): ContentClient {
  return {
    async downloadBundle(currentVersion) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await fetch(getRelayUrl() + CONTENT_BUNDLE_PATH, {
          headers: { 'if-none-match': formatBundleEtag(currentVersion) },
          credentials: 'omit',
          signal: controller.signal,
        });
        if (response.status === 304) return { status: 'notModified' };
        if (response.status !== 200 || !response.body) return { status: 'failed' };
        return await readBundleBody(response.body);
      } catch {
        return { status: 'unreachable' };
      } finally {
        clearTimeout(timer);
        controller.abort(); // Stops the transfer of a body that was not read to its end.
      }
    },
  };
}
