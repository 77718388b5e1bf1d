import * as v from 'valibot';
import { bundleMetadataSchema, contentBundleSchema, type ContentBundle } from './bundleSchema';

const versionedJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ version: bundleMetadataSchema.entries.version }),
);

export type BundleRejection = 'malformed' | 'notNewer' | 'schemaMismatch';

/** Accepts `bundleJson` only if it is a valid bundle whose version exceeds `currentVersion`. */
export function parseNewerBundle(
  bundleJson: string,
  currentVersion: number,
): { bundle: ContentBundle } | { error: BundleRejection } {
  const versioned = v.safeParse(versionedJsonSchema, bundleJson);
  if (!versioned.success) return { error: 'malformed' };
  if (versioned.output.version <= currentVersion) return { error: 'notNewer' };
  const validated = v.safeParse(contentBundleSchema, versioned.output, { abortEarly: true });
  return validated.success ? { bundle: validated.output } : { error: 'schemaMismatch' };
}
