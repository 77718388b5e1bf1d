import * as v from 'valibot';
import {
  idSchema,
  optionalIdListSchema,
  phasesSchema,
  sourceEntries,
  statusesSchema,
  textSchema,
} from './fieldSchemas';
import { synonymGroupSchema } from './synonymSchema';

export const guideSchema = v.strictObject({
  id: idSchema,
  title: textSchema,
  phases: phasesSchema,
  statuses: statusesSchema,
  taskIds: optionalIdListSchema,
  placeIds: optionalIdListSchema,
  body: textSchema,
  ...sourceEntries,
});

export const guideContentSchema = v.object({
  guides: v.array(guideSchema),
  synonyms: v.array(synonymGroupSchema),
});

export type Guide = v.InferOutput<typeof guideSchema>;
export type GuideContent = v.InferOutput<typeof guideContentSchema>;
