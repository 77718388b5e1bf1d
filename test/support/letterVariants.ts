import { createSampleFields } from '../../dev/samples/support/seedLetter';

export const LETTER_DATE = '2027-05-23';

const INPUTS_BY_FIELD_TYPE = {
  address: '1234 Example Boulevard, Apt. 56\nColorado Springs, CO 80913\nUSA',
  amount: '4.350,00',
  date: '2027-09-30',
  expiryDate: '2027-12-31',
  iban: 'DE89 3704 0044 0532 0130 00',
  phone: '+49 170 0000000',
  text: 'AB-1234 5678 9012',
};

/** Fills every field of `template`, the optional ones too. A choice takes its first option. */
export function createCompleteFields(template) {
  const inputs = template.fields.map(({ id, type, options }) => [
    id,
    options?.[0].id ?? INPUTS_BY_FIELD_TYPE[type],
  ]);
  return { ...Object.fromEntries(inputs), ...createSampleFields(LETTER_DATE) };
}

/** Returns complete fields for each combination of the options of `choiceFields`. */
export function listChoiceVariants(
  template,
  choiceFields = template.fields.filter(({ options }) => options),
) {
  return choiceFields.reduce(
    (variants, { id, options }) =>
      variants.flatMap((fields) => options.map((option) => ({ ...fields, [id]: option.id }))),
    [createCompleteFields(template)],
  );
}

/** Returns `fields` for one signer who leaves every optional field empty. */
export function reduceToRequiredFields(template, fields) {
  const emptyFields = template.fields.filter(({ isOptional }) => isOptional).map(({ id }) => [id, '']);
  return { ...fields, ...Object.fromEntries(emptyFields), signerNames: 'Alex Example' };
}
