import * as v from 'valibot';
import type { Preference } from '../preferences/preferenceRepository';

/** The name under which this user appears on the partner's phone. */
export const nicknamePreference: Preference<string> = {
  key: 'nickname',
  schema: v.string(),
  defaultValue: '',
};
