import * as v from 'valibot';
import { allowanceRulesSchema } from './allowanceSchema';
import { communityContentSchema } from './communitySchema';
import { guideContentSchema } from './guideSchema';
import { holidaySchema } from './holidaySchema';
import { letterContentSchema } from './letterSchema';
import { sourceSchema } from './sourceSchema';
import { taskContentSchema } from './taskSchema';

export const bundleMetadataSchema = v.strictObject({
  version: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export const contentBundleSchema = v.strictObject({
  ...bundleMetadataSchema.entries,
  ...taskContentSchema.entries,
  ...guideContentSchema.entries,
  ...communityContentSchema.entries,
  ...letterContentSchema.entries,
  allowanceRules: allowanceRulesSchema,
  holidays: v.array(holidaySchema),
  sources: v.array(sourceSchema),
});

export type ContentBundle = v.InferOutput<typeof contentBundleSchema>;
