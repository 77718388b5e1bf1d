import { shouldSuggestBackup } from '../../../src/utils/backup/backupSuggestion';

test.each([
  [0, false],
  [1, true],
])('without a backup, receiptCount=%i gives %p', (receiptCount, expected) => {
  expect(shouldSuggestBackup(receiptCount, null, '2027-06-15')).toBe(expected);
});

test.each([
  [29, '2027-06-21', false],
  [30, '2027-06-15', true],
  [21, '2027-06-22', true],
  [20, '2027-12-31', false],
])(
  'after a backup of 20 receipts on 15 June, receiptCount=%i on %s gives %p',
  (receiptCount, today, expected) => {
    expect(shouldSuggestBackup(receiptCount, { createdDate: '2027-06-15', receiptCount: 20 }, today)).toBe(
      expected,
    );
  },
);
