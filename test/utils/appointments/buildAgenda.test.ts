import { buildAgenda } from '../../../src/utils/appointments/buildAgenda';
import { listIds } from '../../support/checklistFixtures';
import {
  ALLOWANCE_TEMPLATE,
  BERLIN,
  CHICAGO,
  createAppointment,
  createChecklist,
  createSources,
} from '../../support/dateFixtures';

const JANUARY_MS = Date.parse('2027-01-09T12:00Z');
const DECEMBER_MS = Date.parse('2027-12-01T12:00Z');

const MAIL_BY_DATE = {
  id: 'letter',
  date: '2027-01-20',
  arriveByDate: '2027-01-30',
  isTooLateToMail: false,
  title: 'Lease notice',
  route: '/letters/1',
};

const sources = createSources({
  checklist: createChecklist([ALLOWANCE_TEMPLATE], { moveInDate: '2027-03-01' }),
  appointments: [createAppointment()],
  claimDates: [{ id: 'claim', date: '2027-02-24', title: 'TLA claim 1', route: '/claims/1' }],
  mailByDates: [MAIL_BY_DATE],
});

const listKinds = (items) => items.map(({ kind }) => kind);

test('merges every kind of date in chronological order', () => {
  const { upcomingItems } = buildAgenda(sources, JANUARY_MS, BERLIN);

  expect(listKinds(upcomingItems)).toEqual(['letter', 'keyDate', 'appointment', 'claim', 'deadline']);
});

test('keeps an open deadline, claim and letter as overdue after their dates', () => {
  expect(listKinds(buildAgenda(sources, DECEMBER_MS, BERLIN).overdueItems)).toEqual([
    'letter',
    'claim',
    'deadline',
  ]);
});

test('lists a letter on its arriveByDate once it is too late to mail', () => {
  const mailByDates = [{ ...MAIL_BY_DATE, isTooLateToMail: true }];

  const { upcomingItems } = buildAgenda(
    createSources({ mailByDates }),
    Date.parse('2027-01-21T12:00Z'),
    BERLIN,
  );

  expect(upcomingItems[0]).toMatchObject({ kind: 'handDelivery', date: '2027-01-30' });
});

test('lists a passed appointment and key date latest first', () => {
  expect(listKinds(buildAgenda(sources, DECEMBER_MS, BERLIN).pastItems)).toEqual(['appointment', 'keyDate']);
});

test('omits the deadline of a finished task', () => {
  const checklist = createChecklist([ALLOWANCE_TEMPLATE], {
    moveInDate: '2027-03-01',
    doneIds: ['allowance'],
  });

  expect(listKinds(buildAgenda(createSources({ checklist }), JANUARY_MS, BERLIN).upcomingItems)).toEqual([
    'keyDate',
  ]);
});

test('orders 14:00 German time before 09:00 in Texas', () => {
  const appointments = [
    createAppointment({ id: 'texas', timeZone: 'local' }),
    createAppointment({ id: 'germany', time: '14:00' }),
  ];

  const { upcomingItems } = buildAgenda(createSources({ appointments }), JANUARY_MS, CHICAGO);

  expect(listIds(upcomingItems)).toEqual(['incoming', 'germany', 'texas']);
});
