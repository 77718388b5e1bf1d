import { requireTemplate } from '../../../dev/samples/support/seedLetter';
import { validateFields } from '../../../src/utils/letters/validateFields';
import { createCompleteFields, LETTER_DATE } from '../../support/letterVariants';

function validateLetter(templateId, fields) {
  const template = requireTemplate(templateId);
  return validateFields(template, { ...createCompleteFields(template), ...fields }, LETTER_DATE);
}

test('rejects a departure before the orders date', () => {
  const { problems } = validateLetter('phone', { ordersDate: '2027-05-03', departureDate: '2027-05-02' });

  expect(problems).toMatchObject([
    { field: { id: 'departureDate' }, errorMessage: 'Must be on or after the orders date, May 3.' },
  ]);
});

test('accepts a departure on the orders date', () => {
  expect(validateLetter('phone', { ordersDate: '2027-05-03', departureDate: '2027-05-03' }).problems).toEqual(
    [],
  );
});

test('requires the notice period of a military clause', () => {
  const { problems } = validateLetter('lease', { leaseTerms: 'clause', clausePeriod: '' });

  expect(problems).toMatchObject([{ field: { id: 'clausePeriod' }, isMissing: true }]);
});

test('ignores the period of a clause once the terms are unknown', () => {
  const { values } = validateLetter('lease', { leaseTerms: 'unknown', clausePeriod: 'days30' });

  expect(values).not.toHaveProperty('clausePeriod');
});

test('rejects a payment deadline that has passed', () => {
  expect(validateLetter('deposit', { replyDate: '2027-05-22' }).problems).toMatchObject([
    { field: { id: 'replyDate' } },
  ]);
});
