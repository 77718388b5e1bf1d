import { describeDueStatus } from '../../../src/utils/checklist/dueStatus';

const SUGGESTION = {
  dueDate: '2027-05-30',
  deadlineDate: null,
  notBeforeDate: null,
  isBeforePlanStart: false,
};
const DEADLINE = { ...SUGGESTION, deadlineDate: '2027-05-30' };

test.each([
  ['2026-12-31', 'May 30, 2027'],
  ['2027-05-01', 'May 30'],
  ['2027-05-30', 'Due today'],
  ['2027-06-01', '2 days overdue'],
])('on %s a suggestion for 30 May reads "%s"', (today, expectedText) => {
  expect(describeDueStatus(SUGGESTION, today, '2026-12-01').text).toBe(expectedText);
});

test.each([
  ['2027-05-01', 'Deadline May 30'],
  ['2027-05-23', 'Deadline May 30 · 7 days left'],
  ['2027-05-30', 'Deadline today'],
  ['2027-06-01', 'Deadline missed · May 30'],
])('on %s a deadline of 30 May reads "%s"', (today, expectedText) => {
  expect(describeDueStatus(DEADLINE, today, '2026-12-01').text).toBe(expectedText);
});

test('a suggestion pulled before the plan’s start is not overdue', () => {
  const status = describeDueStatus({ ...SUGGESTION, isBeforePlanStart: true }, '2027-06-05', '2027-06-05');

  expect(status).toEqual({ text: 'As soon as you can', urgency: 'normal' });
});

test('a passed suggestion on the plan’s first day is not overdue the next morning', () => {
  const status = describeDueStatus({ ...SUGGESTION, isBeforePlanStart: true }, '2027-05-31', '2027-05-30');

  expect(status.text).toBe('As soon as you can');
});
