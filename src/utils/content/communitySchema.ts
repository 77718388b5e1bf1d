import * as v from 'valibot';
import { contactSchema, dsnPrefixSchema, emergencyPhraseSchema, emergencyTipSchema } from './emergencySchema';
import { placeSchema } from './placeSchema';

export const communityContentSchema = v.object({
  places: v.array(placeSchema),
  contacts: v.array(contactSchema),
  emergencyPhrases: v.array(emergencyPhraseSchema),
  emergencyTips: v.array(emergencyTipSchema),
  dsnPrefixes: v.array(dsnPrefixSchema),
});

export type CommunityContent = v.InferOutput<typeof communityContentSchema>;
