import { parseNewerBundle, type BundleRejection } from '../../utils/content/parseNewerBundle';
import type { Dependencies } from '../dependencies';
import type { BundleDownload } from '../device/contentClient';
import type { Database } from '../device/database';
import { readLastCheck, saveLastCheck, type ContentCheck } from './contentCheckRepository';
import { readContent, reconcileDownload, saveDownload } from './contentRepository';

export type RefreshResult = ContentCheck['result'] | 'unreachable' | 'notDue';

const RESULTS_BY_REJECTION: Record<BundleRejection, ContentCheck['result']> = {
  malformed: 'failed',
  notNewer: 'upToDate',
  schemaMismatch: 'incompatible',
};

function isCheckDue(lastCheck: ContentCheck | null, timestampMs: number, minIntervalMs: number): boolean {
  // The absolute value keeps a check recorded under a wrong future clock from blocking later ones.
  return !lastCheck || Math.abs(timestampMs - lastCheck.checkedAtMs) >= minIntervalMs;
}

function applyDownload(database: Database, download: BundleDownload): ContentCheck['result'] {
  if (download.status === 'notModified') return 'upToDate';
  if (download.status !== 'downloaded') return 'failed';
  const parsed = parseNewerBundle(download.bundleJson, readContent(database).version);
  if ('error' in parsed) return RESULTS_BY_REJECTION[parsed.error];
  saveDownload(database, parsed.bundle);
  return 'updated';
}

/**
 * Adopts the published bundle if it is newer and valid. Sends no request within `minIntervalMs` of the last
 * check; an attempt that did not reach the server does not count as one.
 */
export async function refreshContent(
  { database, clock, contentClient }: Pick<Dependencies, 'database' | 'clock' | 'contentClient'>,
  minIntervalMs: number,
): Promise<RefreshResult> {
  reconcileDownload(database);
  if (!isCheckDue(readLastCheck(database), clock.getTimestampMs(), minIntervalMs)) return 'notDue';
  const download = await contentClient.downloadBundle(readContent(database).version);
  if (download.status === 'unreachable') return 'unreachable';
  return database.runTransaction(() => {
    const result = applyDownload(database, download);
    saveLastCheck(database, { checkedAtMs: clock.getTimestampMs(), result });
    return result;
  });
}
