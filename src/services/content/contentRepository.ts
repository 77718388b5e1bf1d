import contentBundleJson from '../../config/contentBundle.json';
import { contentBundleSchema, type ContentBundle } from '../../utils/content/bundleSchema';
import { describeSchema } from '../../utils/content/describeSchema';
import { parseNewerBundle } from '../../utils/content/parseNewerBundle';
import type { Database } from '../device/database';

/** The content build has validated this file against contentBundleSchema, so start-up does not. */
export const builtInContent = contentBundleJson as unknown as ContentBundle;

/** Spares callers outside React, such as the widget, from parsing the download on each read. */
const contentCache = new WeakMap<Database, { downloadVersion: number; bundle: ContentBundle }>();

/** Changes when an app update changes the built-in bundle or the schema. */
function getValidatorFingerprint(): string {
  return `${builtInContent.version} ${describeSchema(contentBundleSchema)}`;
}

/** Validates the download only if another version of the app stored it. */
function loadDownload(database: Database): ContentBundle | null {
  const [row] = database.selectRows<{ fingerprint: string; bundleJson: string }>(
    'SELECT validator_fingerprint AS fingerprint, bundle_json AS bundleJson FROM content_download',
  );
  if (!row) return null;
  if (row.fingerprint === getValidatorFingerprint()) return JSON.parse(row.bundleJson) as ContentBundle;
  const result = parseNewerBundle(row.bundleJson, builtInContent.version);
  return 'bundle' in result ? result.bundle : null;
}

/** Returns the download if it is valid and newer than the built-in bundle, otherwise the built-in bundle. */
export function readContent(database: Database): ContentBundle {
  const [download] = database.selectRows<{ version: number }>('SELECT version FROM content_download');
  if (!download || download.version <= builtInContent.version) return builtInContent;
  const cached = contentCache.get(database);
  if (cached?.downloadVersion === download.version) return cached.bundle;
  const bundle = loadDownload(database) ?? builtInContent;
  contentCache.set(database, { downloadVersion: download.version, bundle });
  return bundle;
}

/** Replaces the download in one statement. `bundle` must be the output of contentBundleSchema. */
export function saveDownload(database: Database, bundle: ContentBundle): void {
  database.runStatement(
    'INSERT OR REPLACE INTO content_download (id, version, validator_fingerprint, bundle_json) VALUES (1, ?, ?, ?)',
    [bundle.version, getValidatorFingerprint(), JSON.stringify(bundle)],
  );
  contentCache.delete(database);
}

/** After an app update, deletes an unusable download or marks a usable one, so that launches stop validating it. */
export function reconcileDownload(database: Database): void {
  const [download] = database.selectRows<{ fingerprint: string }>(
    'SELECT validator_fingerprint AS fingerprint FROM content_download',
  );
  if (!download || download.fingerprint === getValidatorFingerprint()) return;
  const bundle = readContent(database);
  if (bundle === builtInContent) database.runStatement('DELETE FROM content_download');
  else saveDownload(database, bundle);
}
