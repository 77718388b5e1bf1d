import * as v from 'valibot';
import type { Preference } from './preferenceRepository';

const homeAddressSchema = v.object({ street: v.string(), postalCode: v.string(), city: v.string() });

/** The household's German address. `street` includes the house number. */
export type HomeAddress = v.InferOutput<typeof homeAddressSchema>;

/** Entered once, for both the sender of letters and the Emergency screen. */
export const homeAddressPreference: Preference<HomeAddress | null> = {
  key: 'homeAddress',
  schema: v.nullable(homeAddressSchema),
  defaultValue: null,
};
