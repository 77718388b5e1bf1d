import * as v from 'valibot';
import { placeSchema } from './placeSchema';

export const communityContentSchema = v.object({ places: v.array(placeSchema) });

export type CommunityContent = v.InferOutput<typeof communityContentSchema>;
