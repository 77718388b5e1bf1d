import * as v from 'valibot';
import { idSchema, textSchema } from './fieldSchemas';

export const placeSchema = v.strictObject({ id: idSchema, name: textSchema });

export type Place = v.InferOutput<typeof placeSchema>;
