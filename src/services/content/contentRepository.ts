import contentBundleJson from '../../config/contentBundle.json';
import type { ContentBundle } from '../../utils/content/bundleSchema';
import type { Database } from '../device/database';

/** The content build has validated this file against contentBundleSchema, so start-up does not. */
export const builtInContent = contentBundleJson as unknown as ContentBundle;

export function readContent(_database: Database): ContentBundle {
  return builtInContent;
}
