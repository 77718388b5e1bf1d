import content from '../../../src/config/contentBundle.json';
import { buildReminderSchedule } from '../../../src/utils/reminders/buildReminderSchedule';
import { createTemplate } from '../../support/checklistFixtures';
import {
  ALLOWANCE_TEMPLATE,
  BERLIN,
  CHICAGO,
  createAppointment,
  createChecklist,
  createSources,
  listWallClockTimes,
} from '../../support/dateFixtures';

const CLAIM_DATE = {
  id: 'claim',
  date: '2027-03-03',
  reminderDate: '2027-02-24',
  reminderBody: 'Ask for an extension.',
  title: 'TLA runs out',
  route: '/claims/1',
};
const MAIL_BY_DATE = {
  id: 'letter',
  date: '2027-02-24',
  arriveByDate: '2027-03-05',
  delivery: 'inkOnPaper',
  title: 'Lease notice',
  route: '/letters/1',
};

function buildSchedule(sources, { now = '2027-01-09T12:00Z', timeZone = BERLIN } = {}) {
  return buildReminderSchedule(createSources(sources), Date.parse(now), timeZone);
}

describe('appointment reminders', () => {
  test.each([CHICAGO, BERLIN])(
    'fires at 08:00 German time for a 09:00 briefing, from $timeZoneName',
    (timeZone) => {
      const schedule = buildSchedule({ appointments: [createAppointment()] }, { timeZone });

      expect(listWallClockTimes(schedule, BERLIN)).toEqual(['2027-02-16 08:00']);
    },
  );

  test.each([
    ['2027-03-13', '2027-03-13 01:00'],
    ['2027-03-15', '2027-03-15 02:00'],
    ['2027-03-29', '2027-03-29 01:00'],
    ['2027-11-02', '2027-11-02 02:00'],
    ['2027-11-08', '2027-11-08 01:00'],
  ])('follows the German clock change, not the US one, on %s', (date, expected) => {
    const schedule = buildSchedule({ appointments: [createAppointment({ date })] }, { timeZone: CHICAGO });

    expect(listWallClockTimes(schedule, CHICAGO)).toEqual([expected]);
  });

  test('is a fixed instant for German time', () => {
    const [reminder] = buildSchedule({ appointments: [createAppointment()] });

    expect(reminder.localTime).toBeNull();
  });

  test('is a wall-clock time for local time', () => {
    const appointments = [createAppointment({ date: '2027-01-20', timeZone: 'local' })];

    const [reminder] = buildSchedule({ appointments }, { timeZone: CHICAGO });

    expect(reminder.localTime).toEqual({ date: '2027-01-20', time: '08:00' });
  });

  test('names the start and the place', () => {
    const [reminder] = buildSchedule({ appointments: [createAppointment()] }, { timeZone: CHICAGO });

    expect(reminder).toMatchObject({
      title: 'Housing briefing',
      body: 'Tue, February 16 · 9:00 AM German time · Vogelweh',
    });
  });

  test('is absent for an appointment without a reminder', () => {
    expect(buildSchedule({ appointments: [createAppointment({ reminderMinutes: null })] })).toEqual([]);
  });

  test('is absent once its time has passed', () => {
    expect(buildSchedule({ appointments: [createAppointment()] }, { now: '2027-02-16T08:01+01:00' })).toEqual(
      [],
    );
  });

  test('remains when the daily and deadline reminders are off', () => {
    const schedule = buildSchedule({
      appointments: [createAppointment()],
      dailyHour: null,
      notifyDeadlines: false,
    });

    expect(schedule).toHaveLength(1);
  });
});

describe('deadline reminders', () => {
  const checklist = createChecklist([ALLOWANCE_TEMPLATE], { moveInDate: '2027-08-26' });

  test('fire 14 days before, 3 days before and on the day, across a clock change', () => {
    const schedule = buildSchedule({ checklist }, { now: '2027-08-26T12:00+02:00' });

    expect(listWallClockTimes(schedule, BERLIN)).toEqual([
      '2027-11-10 09:00',
      '2027-11-21 09:00',
      '2027-11-24 09:00',
    ]);
  });

  test('state the days that are left when they fire', () => {
    expect(buildSchedule({ checklist }).map(({ body }) => body)).toEqual([
      '14 days left: the deadline is Wed, November 24.',
      '3 days left: the deadline is Wed, November 24.',
      'The deadline is today.',
    ]);
  });

  test('name the last open day before a deadline on a Sunday', () => {
    const [reminder] = buildSchedule({
      checklist: createChecklist([ALLOWANCE_TEMPLATE], { moveInDate: '2027-03-01' }),
    });

    expect(reminder.body).toBe(
      '14 days left: the deadline is Sun, May 30. That’s a Sunday. Go by Fri, May 28.',
    );
  });

  test('fire on the last open day if offices are already closed 3 days before the deadline', () => {
    const easterMondayChecklist = createChecklist([ALLOWANCE_TEMPLATE], { moveInDate: '2026-12-29' });

    const schedule = buildSchedule({ checklist: easterMondayChecklist, holidays: content.holidays });

    expect(schedule[1].localTime.date).toBe('2027-03-25');
  });

  test('do not advise an open day before the arrival that the deadline counts from', () => {
    const templates = [createTemplate('briefing', { keyOffset: 1, isDeadline: true })];

    const [reminder] = buildSchedule({ checklist: createChecklist(templates), holidays: content.holidays });

    expect(reminder.body).toContain('Fri, February 12 would be too early. Offices reopen Tue, February 16.');
  });

  test('count from the deadline when a dependent task moves the due date earlier', () => {
    const templates = [
      createTemplate('permit', { keyOffset: 30, isDeadline: true }),
      createTemplate('dependent', { keyOffset: 0, dependsOn: ['permit'] }),
    ];

    const schedule = buildSchedule({ checklist: createChecklist(templates) });

    expect(schedule.at(-1).localTime.date).toBe('2027-03-16');
  });

  test('are absent for a suggested date', () => {
    expect(buildSchedule({ checklist: createChecklist([createTemplate('pack', { keyOffset: 0 })]) })).toEqual(
      [],
    );
  });

  test('are absent for a finished task', () => {
    const finishedChecklist = createChecklist([ALLOWANCE_TEMPLATE], {
      moveInDate: '2027-08-26',
      doneIds: ['allowance'],
    });

    expect(buildSchedule({ checklist: finishedChecklist })).toEqual([]);
  });

  test('fire on the reminderDate of a claim date', () => {
    expect(listWallClockTimes(buildSchedule({ claimDates: [CLAIM_DATE] }), BERLIN)).toEqual([
      '2027-02-24 09:00',
    ]);
  });

  test('fire 3 days before and on both the mail-by and the arrive-by date of a letter', () => {
    const schedule = buildSchedule({ mailByDates: [MAIL_BY_DATE] });

    expect(listWallClockTimes(schedule, BERLIN)).toEqual([
      '2027-02-21 09:00',
      '2027-02-24 09:00',
      '2027-03-02 09:00',
      '2027-03-05 09:00',
    ]);
  });

  test('advise hand delivery on the arrive-by date of a letter', () => {
    const schedule = buildSchedule({ mailByDates: [MAIL_BY_DATE] });

    expect(schedule.at(-1).body).toBe('Not sent yet? It’s too late for the mail: hand-deliver it today.');
  });

  test('also advise email for a letter that needs no signature', () => {
    const schedule = buildSchedule({ mailByDates: [{ ...MAIL_BY_DATE, delivery: 'textForm' }] });

    expect(schedule.at(-1).body).toContain('email or hand-deliver it today');
  });

  test('are absent for tasks, claims and letters when notifyDeadlines is false', () => {
    const sources = {
      checklist,
      claimDates: [CLAIM_DATE],
      mailByDates: [MAIL_BY_DATE],
      notifyDeadlines: false,
    };

    expect(buildSchedule(sources)).toEqual([]);
  });
});

describe('the daily reminder', () => {
  const pickupTemplate = createTemplate('pickup', { title: 'Book your TMO pickup', keyOffset: -23 });
  const sources = { checklist: createChecklist([pickupTemplate]), dailyHour: 7 };

  test('is silent until the first task is due, then fires at the chosen hour', () => {
    expect(listWallClockTimes(buildSchedule(sources), BERLIN)[0]).toBe('2027-01-22 07:00');
  });

  test('is silent when every task is done', () => {
    expect(
      buildSchedule({ ...sources, checklist: createChecklist([pickupTemplate], { doneIds: ['pickup'] }) }),
    ).toEqual([]);
  });

  test('names the countdown and the task of its own day', () => {
    expect(buildSchedule(sources)[0]).toMatchObject({
      title: '23 days to go · 1 task today',
      body: 'Start with: Book your TMO pickup',
    });
  });

  test('names three tasks and counts the rest', () => {
    const templates = ['a', 'b', 'c', 'd', 'e'].map((id) => createTemplate(id, { keyOffset: -23 }));

    const [reminder] = buildSchedule({ ...sources, checklist: createChecklist(templates) });

    expect(reminder.body).toBe('Start with: a\nThen: b · c · 2 more');
  });

  test('has no countdown for a settled household', () => {
    const checklist = createChecklist([createTemplate('renew', { moveInOffset: 0 })], {
      move: { phase: 'settled', keyDate: null },
      moveInDate: '2027-06-01',
    });

    expect(buildSchedule({ ...sources, checklist })[0].title).toBe('1 task today');
  });

  test('uses the hour in Texas before the flight', () => {
    expect(listWallClockTimes(buildSchedule(sources, { timeZone: CHICAGO }), CHICAGO)).toContain(
      '2027-02-13 07:00',
    );
  });

  test('uses the hour in Germany after the flight, when scheduled from Texas', () => {
    expect(listWallClockTimes(buildSchedule(sources, { timeZone: CHICAGO }), BERLIN)).toContain(
      '2027-02-15 07:00',
    );
  });

  test('keeps its hour across the US clock change on a phone that is still in Texas after the arrival date', () => {
    const schedule = buildSchedule(sources, { timeZone: CHICAGO, now: '2027-03-13T06:00-06:00' });

    expect(listWallClockTimes(schedule, CHICAGO).slice(0, 2)).toEqual([
      '2027-03-13 07:00',
      '2027-03-14 07:00',
    ]);
  });
});

describe.each([
  { taskKind: 'suggestions', isDeadline: false },
  { taskKind: 'deadlines', isDeadline: true },
])('with 70 dated $taskKind, 5 appointments and the daily reminder', ({ isDeadline }) => {
  const templates = Array.from({ length: 70 }, (_, index) =>
    createTemplate(`task-${index}`, { keyOffset: index - 30, isDeadline }),
  );
  const schedule = buildSchedule({
    checklist: createChecklist([...templates, ALLOWANCE_TEMPLATE], { moveInDate: '2027-03-27' }),
    appointments: ['02', '04', '06', '09', '12'].map((month) =>
      createAppointment({ id: month, date: `2027-${month}-16` }),
    ),
    dailyHour: 8,
  });

  test('schedules at most 60 reminders', () => {
    expect(schedule.length).toBeLessThanOrEqual(60);
  });

  test('keeps every appointment', () => {
    expect(schedule.filter(({ kind }) => kind === 'appointment')).toHaveLength(5);
  });

  test('keeps the allowance reminder of 11 June', () => {
    expect(schedule.find(({ route }) => route === '/tasks/allowance').localTime.date).toBe('2027-06-11');
  });
});

describe('at the limit', () => {
  const appointments = Array.from({ length: 60 }, (_, index) =>
    createAppointment({ id: `appointment-${index}` }),
  );

  test('drops the daily reminder before any appointment', () => {
    const checklist = createChecklist([createTemplate('pack', { keyOffset: -36 })]);

    const schedule = buildSchedule({ checklist, appointments, dailyHour: 8 });

    expect(schedule.filter(({ kind }) => kind === 'appointment')).toHaveLength(60);
  });

  test('keeps a deadline of tomorrow ahead of later appointments', () => {
    const checklist = createChecklist([createTemplate('visa', { keyOffset: -35, isDeadline: true })]);

    expect(buildSchedule({ checklist, appointments })[0].route).toBe('/tasks/visa');
  });
});
