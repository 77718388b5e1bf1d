import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

export const DEFAULT_BUNDLE_FILE = path.resolve(__dirname, '../../src/config/contentBundle.json');

/** The relay reads only the version. The content build and each phone validate the rest. */
const publishedBundleSchema = v.looseObject({ version: v.pipe(v.number(), v.safeInteger()) });

export type PublishedBundle = v.InferOutput<typeof publishedBundleSchema>;

export function readBundleFile(bundleFile: string): PublishedBundle {
  try {
    return v.parse(publishedBundleSchema, JSON.parse(readFileSync(bundleFile, 'utf8')));
  } catch (error) {
    throw new Error(`Cannot read a content bundle from bundleFile=${bundleFile}: ${String(error)}`);
  }
}
