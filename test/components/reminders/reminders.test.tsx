import { act, fireEvent, screen } from 'expo-router/testing-library';
import { seedDeniedNotifications, seedGrantedNotifications } from '../../../dev/samples/appointments';
import { seedLetters } from '../../../dev/samples/letters';
import { seedTlaStay } from '../../../dev/samples/money';
import { saveAppointment } from '../../../src/services/appointments/appointmentRepository';
import { saveInputDate } from '../../../src/services/checklist/checklistRepository';
import { BERLIN, createAppointment, listWallClockTimes } from '../../support/dateFixtures';
import { advanceSyncCycle, joinPartnerByQr } from '../../support/pairRenderedApp';
import {
  advanceTime,
  createTestDependencies,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const DEADLINE_ROUTE = '/tasks/renew-pet-rabies-shot';
const BANNER_TITLE = 'Notifications are off.';

let dependencies;

const waitForPublication = () => advanceTime(1000);

/** A settled household with one appointment and a deadline on 1 March. */
async function seedPhone(seedPermission = seedGrantedNotifications) {
  dependencies = await createTestDependencies({ household: { phase: 'settled' } });
  saveInputDate(dependencies, { inputField: 'rabies-shot-expiry', date: '2027-03-01' });
  saveAppointment(dependencies.database, createAppointment());
  seedPermission(dependencies);
}

async function startApp(route = '/') {
  await renderApp(dependencies, route);
  await waitForPublication();
}

async function setForeground(isForeground) {
  await act(async () => dependencies.appLifecycle.setForeground(isForeground));
  await advanceTime();
}

async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime();
  await waitForPublication();
}

function listPendingKinds() {
  return [...new Set(dependencies.notificationScheduler.pendingReminders.map(({ kind }) => kind))].sort();
}

function listGermanTimes(kind) {
  const reminders = dependencies.notificationScheduler.pendingReminders.filter(
    (reminder) => reminder.kind === kind,
  );
  return [...new Set(listWallClockTimes(reminders, BERLIN).map((text) => text.slice(-5)))];
}

describe('a finished task', () => {
  beforeEach(async () => {
    await seedPhone();
    await startApp(DEADLINE_ROUTE);
    await pressButton('Mark done');
  });

  test('is drawn before the schedule is recomputed', () => {
    expect(screen.queryByRole('button', { name: 'Mark done' })).not.toBeOnTheScreen();
    expect(listPendingKinds()).toContain('deadline');
  });

  test('loses its reminders', async () => {
    await waitForPublication();

    expect(listPendingKinds()).not.toContain('deadline');
  });

  test('loses its reminders at once when the app leaves the foreground', async () => {
    await setForeground(false);

    expect(listPendingKinds()).not.toContain('deadline');
  });
});

test.each(['appointment', 'daily'])(
  'the %s reminder is at 08:00 German time after a flight from Texas',
  async (kind) => {
    await seedPhone();
    dependencies.clock.timeZoneName = 'America/Chicago';
    await startApp();
    await setForeground(false);

    dependencies.clock.timeZoneName = 'Europe/Berlin';
    await setForeground(true);

    expect(listGermanTimes(kind)).toEqual(['08:00']);
  },
);

test.each([
  ['claim', seedTlaStay, /^\/stays\//],
  ['letter', seedLetters, /^\/letters\//],
])('a stored %s gets a reminder that opens it', async (_recordName, seedRecord, expected) => {
  await seedPhone();
  seedRecord(dependencies);

  await startApp();

  const routes = dependencies.notificationScheduler.pendingReminders.map(({ route }) => route);
  expect(routes).toContainEqual(expect.stringMatching(expected));
});

test('the widget drops a task that the partner has finished', async () => {
  dependencies = await createTestDependencies();
  await renderApp(dependencies, '/join');
  const partner = await joinPartnerByQr(dependencies);
  await waitForPublication();
  const [task] = dependencies.homeScreenWidget.getVisibleContent().tasks;

  partner.completeTask(task.url.split('/').at(-1));
  await advanceSyncCycle();
  await waitForPublication();

  expect(dependencies.homeScreenWidget.getVisibleContent().tasks).not.toContainEqual(task);
});

test('a scheduling failure is reported', async () => {
  await seedPhone();
  jest
    .spyOn(dependencies.notificationScheduler, 'scheduleReminder')
    .mockRejectedValue(new Error('scheduleReminder failed'));

  await startApp();

  expect(screen.getByText(/reminders or widget couldn’t be updated/)).toBeOnTheScreen();
});

describe('a tap on a reminder', () => {
  beforeEach(() => seedPhone());

  test('opens its screen in the running app', async () => {
    await startApp();
    const { notificationScheduler } = dependencies;

    act(() =>
      notificationScheduler.tapReminder(
        notificationScheduler.pendingReminders.find(({ kind }) => kind === 'deadline'),
      ),
    );
    await advanceTime();

    expect(screen).toHavePathname(DEADLINE_ROUTE);
  });

  test('opens its screen from a cold start', async () => {
    dependencies.notificationScheduler.tapReminder({ route: '/dates/briefing' });

    await startApp();

    expect(screen.getByRole('heading', { name: 'Housing briefing' })).toBeOnTheScreen();
  });
});

describe('with the permission denied', () => {
  beforeEach(async () => {
    await seedPhone(seedDeniedNotifications);
    await startApp();
  });

  test('Home names the reminders that are missing', () => {
    expect(
      screen.getByText(/You’ll miss reminders for deadlines, appointments and daily tasks/),
    ).toBeOnTheScreen();
  });

  test('the banner opens the system settings', async () => {
    await pressButton(/Open phone settings/);

    expect(dependencies.linkOpener.settingsOpenCount).toBe(1);
  });

  test('a later grant starts every reminder', async () => {
    dependencies.notificationScheduler.permission = 'granted';

    await setForeground(true);

    expect(listPendingKinds()).toEqual(['appointment', 'daily', 'deadline']);
  });

  test('a later grant removes the banner', async () => {
    dependencies.notificationScheduler.permission = 'granted';

    await setForeground(true);

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });
});

describe('Settings', () => {
  beforeEach(async () => {
    await seedPhone();
    await startApp('/settings');
  });

  test.each([
    ['Daily reminder', ['appointment', 'deadline']],
    ['Deadline alerts', ['appointment', 'daily']],
  ])('keeps the other reminders when "%s" is turned off', async (label, expected) => {
    await setSwitch(label, false);

    expect(listPendingKinds()).toEqual(expected);
  });

  test('moves the daily reminder to the chosen hour', async () => {
    await pressButton('One hour earlier');
    await waitForPublication();

    expect(listGermanTimes('daily')).toEqual(['07:00']);
  });
});

describe('onboarding', () => {
  async function finishOnboarding(buttonLabel, schedulerState = {}) {
    dependencies = await createTestDependencies();
    Object.assign(dependencies.notificationScheduler, schedulerState);
    await renderApp(dependencies, '/onboarding/phase');
    await pressControl('radio', /Moving here/);
    await pressButton('Continue');
    await pressControl('radio', /Active duty/);
    await pressButton('Continue');
    await pickValue('Arrival date', '2027-02-14');
    await pressButton('Continue');
    await pressButton('Skip for now');
    await pressButton(buttonLabel);
    await waitForPublication();
  }

  test('starts the reminders when the prompt is accepted', async () => {
    await finishOnboarding('Turn on reminders');

    expect(listPendingKinds()).toEqual(['daily', 'deadline']);
  });

  test('leads to the Home banner when the prompt is refused', async () => {
    await finishOnboarding('Turn on reminders', { promptResult: 'denied' });

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  test('names deadlines in the banner after a refusal that leaves the permission requestable', async () => {
    await finishOnboarding('Turn on reminders', { promptResult: 'requestable' });

    expect(screen.getByText(/You’ll miss reminders for deadlines and daily tasks/)).toBeOnTheScreen();
  });

  test.each(['requestable', 'granted'])(
    'schedules nothing after "Not now" with the permission %s',
    async (permission) => {
      await finishOnboarding('Not now', { permission });

      expect(screen).toHavePathname('/');
      expect(listPendingKinds()).toEqual([]);
    },
  );

  test('shows no Home banner after "Not now"', async () => {
    await finishOnboarding('Not now');

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });
});

describe('joining a partner instead of onboarding', () => {
  async function joinPartner(promptResult) {
    dependencies = await createTestDependencies();
    dependencies.notificationScheduler.promptResult = promptResult;
    await renderApp(dependencies, '/join');
    await joinPartnerByQr(dependencies);
    await waitForPublication();
  }

  test('starts the reminders when the prompt is accepted', async () => {
    await joinPartner('granted');

    expect(listPendingKinds()).toEqual(['daily', 'deadline']);
  });

  test.each(['denied', 'requestable'])(
    'names deadlines in the banner after a refusal that leaves the permission %s',
    async (promptResult) => {
      await joinPartner(promptResult);

      expect(screen.getByText(/You’ll miss reminders for deadlines and daily tasks/)).toBeOnTheScreen();
    },
  );
});

test('turning on deadline reminders in Settings shows the permission prompt', async () => {
  dependencies = await createTestDependencies({ household: { keyDate: '2027-02-14' } });
  await startApp('/settings');

  await setSwitch('Deadline alerts', true);

  expect(dependencies.notificationScheduler.permission).toBe('granted');
});
