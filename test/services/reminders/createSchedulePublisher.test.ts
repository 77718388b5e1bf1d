import { createFakeHomeScreenWidget } from '../../../dev/fakes/fakeHomeScreenWidget';
import { createFakeNotificationScheduler } from '../../../dev/fakes/fakeNotificationScheduler';
import { createSchedulePublisher } from '../../../src/services/reminders/createSchedulePublisher';
import {
  ALLOWANCE_TEMPLATE,
  BERLIN,
  createAppointment,
  createChecklist,
  createSources,
  listWallClockTimes,
} from '../../support/dateFixtures';
import { createStorageDependencies } from '../../support/testDatabase';

let dependencies;
let scheduler;
let publishSchedule;

beforeEach(async () => {
  const storage = await createStorageDependencies('2027-01-09T10:00+01:00');
  scheduler = Object.assign(createFakeNotificationScheduler(storage.clock), { permission: 'granted' });
  dependencies = {
    ...storage,
    notificationScheduler: scheduler,
    homeScreenWidget: createFakeHomeScreenWidget(storage.clock),
  };
  publishSchedule = createSchedulePublisher(dependencies);
});

function createAppointmentSources(fields = {}) {
  return createSources({ appointments: [createAppointment(fields)] });
}

function deliverRemindersAt(isoTimestamp) {
  dependencies.clock.setTime(isoTimestamp);
  scheduler.deliverDueReminders();
}

test('leaves no duplicate after a restart reschedules', async () => {
  await publishSchedule(createAppointmentSources());

  await createSchedulePublisher(dependencies)(createAppointmentSources());

  expect(scheduler.pendingReminders).toHaveLength(1);
});

test('does not schedule an unchanged reminder again', async () => {
  await publishSchedule(createAppointmentSources());
  const scheduleReminder = jest.spyOn(scheduler, 'scheduleReminder');

  await publishSchedule(createAppointmentSources());

  expect(scheduleReminder).not.toHaveBeenCalled();
});

test('replaces the reminder of a renamed appointment', async () => {
  await publishSchedule(createAppointmentSources());

  await publishSchedule(createAppointmentSources({ title: 'Renamed' }));

  expect(scheduler.pendingReminders).toMatchObject([{ title: 'Renamed' }]);
});

test('applies overlapping calls in order', async () => {
  await Promise.all([
    publishSchedule(createAppointmentSources()),
    publishSchedule(createAppointmentSources({ time: '14:00' })),
  ]);

  expect(listWallClockTimes(scheduler.pendingReminders, BERLIN)).toEqual(['2027-02-16 13:00']);
});

test('keeps a reminder that is due but not yet delivered', async () => {
  await publishSchedule(createAppointmentSources());
  dependencies.clock.setTime('2027-02-16T08:05+01:00');

  await publishSchedule(createAppointmentSources());

  expect(scheduler.pendingReminders).toHaveLength(1);
});

test('schedules on the next call after a failure', async () => {
  jest.spyOn(scheduler, 'scheduleReminder').mockRejectedValueOnce(new Error('scheduleReminder failed'));
  await expect(publishSchedule(createAppointmentSources())).rejects.toThrow('scheduleReminder failed');

  await publishSchedule(createAppointmentSources());

  expect(scheduler.pendingReminders).toHaveLength(1);
});

test('updates the widget without the notification permission', async () => {
  scheduler.permission = 'denied';

  await publishSchedule(createSources());

  expect(dependencies.homeScreenWidget.getVisibleContent().figure).toBe('36');
});

describe('without sources, as after Delete all', () => {
  beforeEach(() => publishSchedule(createAppointmentSources()));

  test('cancels the pending reminders', async () => {
    await publishSchedule(null);

    expect(scheduler.pendingReminders).toEqual([]);
  });

  test('removes the delivered reminders', async () => {
    deliverRemindersAt('2027-02-16T08:05+01:00');

    await publishSchedule(null);

    expect(scheduler.deliveredReminders).toEqual([]);
  });

  test('replaces the whole timeline', async () => {
    await publishSchedule(null);

    expect(dependencies.homeScreenWidget.timeline).toMatchObject([{ content: { summary: 'Tap to set up' } }]);
  });
});

describe('a move-in date that is entered late', () => {
  const publishMoveIn = (moveInDate) =>
    publishSchedule(createSources({ checklist: createChecklist([ALLOWANCE_TEMPLATE], { moveInDate }) }));

  test.each([
    [
      '2026-10-25',
      '14 days left: the deadline is Sat, January 23. That’s a Saturday. Go by Fri, January 22.',
    ],
    ['2026-10-21', '10 days left: the deadline is Tue, January 19.'],
    ['2026-10-11', 'The deadline is today.'],
    ['2026-10-10', 'The deadline was Fri, January 8. Take care of it as soon as you can.'],
  ])('fires a reminder within a minute for %s', async (moveInDate, expected) => {
    await publishMoveIn(moveInDate);

    deliverRemindersAt('2027-01-09T10:01+01:00');

    expect(scheduler.deliveredReminders).toMatchObject([{ body: expected }]);
  });

  test('fires nothing early with 15 days left', async () => {
    await publishMoveIn('2026-10-26');

    deliverRemindersAt('2027-01-09T23:59+01:00');

    expect(scheduler.deliveredReminders).toEqual([]);
  });

  test('fires once, also across a restart', async () => {
    await publishMoveIn('2026-10-21');
    deliverRemindersAt('2027-01-09T10:01+01:00');

    publishSchedule = createSchedulePublisher(dependencies);
    await publishMoveIn('2026-10-21');
    deliverRemindersAt('2027-01-10T10:00+01:00');

    expect(scheduler.deliveredReminders).toHaveLength(1);
  });

  test('fires when the permission is granted later', async () => {
    scheduler.permission = 'denied';
    await publishMoveIn('2026-10-21');
    dependencies.clock.setTime('2027-01-11T10:00+01:00');

    scheduler.permission = 'granted';
    await publishMoveIn('2026-10-21');
    deliverRemindersAt('2027-01-11T10:01+01:00');

    expect(scheduler.deliveredReminders).toMatchObject([
      { body: '8 days left: the deadline is Tue, January 19.' },
    ]);
  });
});
