import { addCalendarDays, type IsoDate } from '../calendar/isoDate';
import type { Checklist } from '../checklist/task';
import type { LetterField, LetterTemplate } from '../content/letterSchema';
import type { LetterFields } from './letter';
import { parseFieldValue } from './parseFieldValue';

/** Values as typed, by a field's `rememberAs` key. */
export type RememberedValues = Record<string, string>;

type DefaultSources = {
  rememberedValues: RememberedValues;
  /** The saved home address, by field id. */
  addressFields: LetterFields;
  checklist: Pick<Checklist, 'household' | 'inputDates'>;
  today: IsoDate;
};

function findChecklistDate(
  field: LetterField,
  { household, inputDates }: DefaultSources['checklist'],
): IsoDate | null {
  if (field.inputField !== undefined) return inputDates[field.inputField] ?? null;
  return field.id === 'departureDate' && household.phase === 'outbound' ? household.keyDate : null;
}

/** A checklist date outranks a remembered one, because the checklist is updated when the move changes. */
function getDefaultValue(field: LetterField, sources: DefaultSources): string {
  const { rememberedValues, addressFields, checklist, today } = sources;
  if (field.defaultOffsetDays !== undefined) return addCalendarDays(today, field.defaultOffsetDays);
  return (
    findChecklistDate(field, checklist) ??
    addressFields[field.id] ??
    (field.rememberAs && rememberedValues[field.rememberAs]) ??
    field.defaultByStatus?.[checklist.household.status] ??
    field.defaultValue ??
    ''
  );
}

export function createInitialFields(template: LetterTemplate, sources: DefaultSources): LetterFields {
  return Object.fromEntries(template.fields.map((field) => [field.id, getDefaultValue(field, sources)]));
}

function shouldRemember(field: LetterField, input: string, rememberedInput = ''): boolean {
  const result = parseFieldValue(field, input);
  if (result === null) return field.isOptional === true;
  if ('errorMessage' in result) return false;
  if (field.type !== 'names') return true;
  // Removing a signer from a gym letter must not drop that tenant from the next lease notice.
  const rememberedNames = rememberedInput.split('\n');
  return input.split('\n').some((name) => name !== '' && !rememberedNames.includes(name));
}

/** Returns `rememberedValues` with the valid values among `changedFields` applied. */
export function mergeRememberedValues(
  rememberedValues: RememberedValues,
  template: LetterTemplate,
  changedFields: LetterFields,
): RememberedValues {
  const mergedValues = { ...rememberedValues };
  for (const field of template.fields) {
    const input = changedFields[field.id];
    if (field.rememberAs === undefined || input === undefined) continue;
    if (shouldRemember(field, input, rememberedValues[field.rememberAs]))
      mergedValues[field.rememberAs] = input;
  }
  return mergedValues;
}
