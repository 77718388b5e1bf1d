import { formatShortDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import type { LetterField, LetterTemplate } from '../content/letterSchema';
import type { LetterFields } from './letter';
import { parseFieldValue } from './parseFieldValue';
import { isConditionMet } from './templateText';

export type FieldProblem = { field: LetterField; isMissing: boolean; errorMessage: string };

export type FieldValidation = {
  /** The fields whose condition holds. */
  activeFields: LetterField[];
  /** The canonical values of the active fields that are filled in and valid. */
  values: LetterFields;
  problems: FieldProblem[];
};

const MISSING_VALUE_MESSAGES: Partial<Record<LetterField['type'], string>> = {
  choice: 'Choose one.',
  date: 'Choose a date.',
  expiryDate: 'Choose a date.',
};

function describeEarlyDate(
  { notBefore }: LetterField,
  date: IsoDate,
  { activeFields, values }: FieldValidation,
  today: IsoDate,
): string | null {
  if (notBefore === 'today') return date < today ? 'That day has passed. Choose a later one.' : null;
  const otherField = activeFields.find(({ id }) => id === notBefore);
  const earliestDate = otherField && values[otherField.id];
  if (!otherField || earliestDate === undefined || date >= earliestDate) return null;
  return `Must be on or after the ${otherField.label.toLowerCase()}, ${formatShortDate(earliestDate, today)}.`;
}

/** A field's `when` and `notBefore` refer to fields declared before it, so one pass suffices. */
export function validateFields(
  template: LetterTemplate,
  fields: LetterFields,
  today: IsoDate,
): FieldValidation {
  const validation: FieldValidation = { activeFields: [], values: {}, problems: [] };
  const { activeFields, values, problems } = validation;
  for (const field of template.fields) {
    if (!isConditionMet(field.when, values)) continue;
    activeFields.push(field);
    const result = parseFieldValue(field, fields[field.id] ?? '');
    if (result === null) {
      const errorMessage = MISSING_VALUE_MESSAGES[field.type] ?? 'The letter needs this.';
      if (!field.isOptional) problems.push({ field, isMissing: true, errorMessage });
    } else if ('errorMessage' in result) {
      problems.push({ field, isMissing: false, errorMessage: result.errorMessage });
    } else {
      const errorMessage = describeEarlyDate(field, result.value, validation, today);
      if (errorMessage === null) values[field.id] = result.value;
      else problems.push({ field, isMissing: false, errorMessage });
    }
  }
  return validation;
}
