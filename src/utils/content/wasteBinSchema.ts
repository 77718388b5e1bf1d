import * as v from 'valibot';
import { sourceIdsSchema, textSchema } from './fieldSchemas';

const wasteItemSchema = v.strictObject({
  name: textSchema,
  keywords: v.optional(v.array(textSchema), []),
  note: v.optional(textSchema),
});

/** A bin, or any other way to dispose of something. */
export const wasteBinSchema = v.strictObject({
  id: v.picklist([
    'packaging',
    'paper',
    'organic',
    'residual',
    'glass',
    'deposit',
    'hazardous',
    'bulk',
    'special',
  ]),
  name: textSchema,
  germanName: textSchema,
  instructions: textSchema,
  sourceIds: sourceIdsSchema,
  items: v.array(wasteItemSchema),
});

export type WasteBin = v.InferOutput<typeof wasteBinSchema>;
export type WasteItem = v.InferOutput<typeof wasteItemSchema>;
