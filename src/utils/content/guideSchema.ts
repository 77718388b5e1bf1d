import * as v from 'valibot';
import {
  idSchema,
  optionalIdListSchema,
  phasesSchema,
  sourceEntries,
  statusesSchema,
  textSchema,
} from './fieldSchemas';
import { glossaryTermSchema } from './glossarySchema';
import { synonymGroupSchema } from './synonymSchema';
import { wasteBinSchema } from './wasteBinSchema';

/** In the order in which the app lists them. */
export const GUIDE_TOPICS = [
  'arriving',
  'leaving',
  'allowances',
  'status',
  'housing',
  'driving',
  'health',
  'family',
  'daily',
  'shipping',
] as const;

const GUIDE_ICON_NAMES = [
  'basket',
  'bed',
  'box',
  'briefcase',
  'camera',
  'car',
  'fuel',
  'house',
  'id-card',
  'key',
  'luggage',
  'mail',
  'moon',
  'paw',
  'people',
  'phone',
  'pill',
  'plane',
  'plug',
  'recycle',
  'school',
  'signpost',
  'siren',
  'snowflake',
  'stethoscope',
  'tv',
  'wallet',
  'wrench',
] as const;

export const guideSchema = v.strictObject({
  id: idSchema,
  title: textSchema,
  /** One line below the title in a list. */
  summary: textSchema,
  /** Plain text that the guide shows before `body`. */
  answer: textSchema,
  topic: v.picklist(GUIDE_TOPICS),
  icon: v.picklist(GUIDE_ICON_NAMES),
  /** The ascending sort key within `topic`. */
  order: v.pipe(v.number(), v.integer()),
  phases: phasesSchema,
  statuses: statusesSchema,
  keywords: v.optional(v.array(textSchema), []),
  taskIds: optionalIdListSchema,
  placeIds: optionalIdListSchema,
  body: textSchema,
  ...sourceEntries,
});

export const guideContentSchema = v.object({
  guides: v.array(guideSchema),
  glossary: v.array(glossaryTermSchema),
  wasteBins: v.array(wasteBinSchema),
  synonyms: v.array(synonymGroupSchema),
});

export type Guide = v.InferOutput<typeof guideSchema>;
export type GuideTopic = Guide['topic'];
export type GuideContent = v.InferOutput<typeof guideContentSchema>;
