import { isDiskFullError } from '../../../src/utils/backup/isDiskFullError';

test.each([
  ['Error code 13: database or disk is full', true],
  ['write failed: ENOSPC (No space left on device)', true],
  ['The file couldn’t be saved because there isn’t enough space.', true],
  ['Error code 11: database disk image is malformed', false],
])('message=%p gives %p', (message, expected) => {
  expect(isDiskFullError(new Error(message))).toBe(expected);
});
