import * as v from 'valibot';
import { createIntegerTextSchema } from './integerTextSchema';
import { DEFAULT_RATE_LIMITS } from './rateLimits';
import { DEFAULT_BUNDLE_FILE } from './readBundleFile';

const DEFAULT_MAX_STORAGE_BYTES = 1024 ** 3;
const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;

const limitSchema = createIntegerTextSchema(1, Number.MAX_SAFE_INTEGER);
const databaseUrlSchema = v.pipe(
  v.string(),
  v.regex(/^postgres(ql)?:\/\//, 'expected a URL such as postgres://user:password@host:5432/database'),
);
const listSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(',').map((item) => item.trim())),
);

const settingsSchema = v.object({
  DATABASE_URL: v.optional(databaseUrlSchema),
  LISTEN_DATABASE_URL: v.optional(databaseUrlSchema),
  DATABASE_POOL_SIZE: v.optional(createIntegerTextSchema(1, 1000), '10'),
  HOST: v.optional(v.string(), '0.0.0.0'),
  PORT: v.optional(createIntegerTextSchema(0, 65535), '8787'),
  TRUSTED_PROXIES: v.optional(listSchema),
  MAX_REQUESTS_PER_MINUTE: v.optional(limitSchema, String(DEFAULT_RATE_LIMITS.requestsPerMinute)),
  MAX_POSTED_BYTES_PER_MINUTE: v.optional(limitSchema, String(DEFAULT_RATE_LIMITS.postedBytesPerMinute)),
  MAX_STORAGE_BYTES: v.optional(limitSchema, String(DEFAULT_MAX_STORAGE_BYTES)),
  CONTENT_BUNDLE_FILE: v.optional(v.string(), DEFAULT_BUNDLE_FILE),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `expected one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** An empty variable counts as unset. Errors omit the value, which can hold a password. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = v.safeParse(settingsSchema, Object.fromEntries(variables), { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new Error(result.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`).join('\n'));
}
