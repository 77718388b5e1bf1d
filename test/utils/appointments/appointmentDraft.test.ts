import { completeDraft, createDraft, validateDraft } from '../../../src/utils/appointments/appointmentDraft';
import { CHICAGO, createChecklist } from '../../support/dateFixtures';

const { household } = createChecklist();
const draft = { ...createDraft('Call'), date: '2027-01-20' };

test.each([
  ['a blank title', { title: '  ' }, { title: 'Say what the appointment is for.' }],
  ['a long title', { title: 'x'.repeat(121) }, { title: 'Keep the title to 120 characters.' }],
  ['a missing date', { date: null }, { date: 'Choose the day of the appointment.' }],
  ['a long place', { place: 'x'.repeat(201) }, { place: 'Keep the place to 200 characters.' }],
])('rejects %s', (_description, fields, expected) => {
  expect(validateDraft({ ...draft, ...fields })).toEqual(expected);
});

test('trims the title and the place', () => {
  const appointment = completeDraft({ ...draft, title: ' Call ', place: ' Home ' }, household, CHICAGO);

  expect(appointment).toMatchObject({ title: 'Call', place: 'Home' });
});

test('uses German time for a directory place before the arrival', () => {
  expect(completeDraft({ ...draft, placeId: 'housing-office' }, household, CHICAGO).timeZone).toBe('germany');
});

test('keeps the time zone that the user chose', () => {
  const appointment = completeDraft(
    { ...draft, placeId: 'housing-office', timeZone: 'local' },
    household,
    CHICAGO,
  );

  expect(appointment.timeZone).toBe('local');
});
