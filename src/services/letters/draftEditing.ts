import type { LetterTemplate } from '../../utils/content/letterSchema';
import { letterFieldsSchema, type LetterFields } from '../../utils/letters/letter';
import { mergeRememberedValues, type RememberedValues } from '../../utils/letters/rememberedFields';
import { validateFields } from '../../utils/letters/validateFields';
import type { Dependencies } from '../dependencies';
import { getToday } from '../device/clock';
import { homeAddressPreference } from '../preferences/homeAddressPreference';
import { readPreference, writePreference, type Preference } from '../preferences/preferenceRepository';
import { saveDraft } from './letterRepository';

export type DraftEdit = {
  id: string;
  template: LetterTemplate;
  fields: LetterFields;
  previousFields: LetterFields;
};

export const rememberedValuesPreference: Preference<RememberedValues> = {
  key: 'rememberedLetterValues',
  schema: letterFieldsSchema,
  defaultValue: {},
};

/**
 * Saves the draft and remembers the values that differ from `previousFields`, so that editing an old draft
 * does not restore its outdated address.
 */
export function saveDraftEdit(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
  { id, template, fields, previousFields }: DraftEdit,
): void {
  const { database, clock } = dependencies;
  saveDraft(dependencies, { id, templateId: template.id, fields });

  const changedFields = Object.fromEntries(
    Object.entries(fields).filter(([fieldId, input]) => input !== previousFields[fieldId]),
  );
  const rememberedValues = readPreference(database, rememberedValuesPreference);
  writePreference(
    database,
    rememberedValuesPreference,
    mergeRememberedValues(rememberedValues, template, changedFields),
  );

  // A letter with another sender address is about a former home, which Emergency must not show.
  if (template.senderAddressField !== undefined) return;
  const { street, postalCode, city } = validateFields(template, fields, getToday(clock)).values;
  if (!street || !postalCode || !city) return;
  const homeAddress = { street, postalCode, city };
  if (Object.keys(homeAddress).some((fieldId) => fieldId in changedFields)) {
    writePreference(database, homeAddressPreference, homeAddress);
  }
}
