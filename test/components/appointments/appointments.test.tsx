import { fireEvent, screen } from 'expo-router/testing-library';
import { strFromU8 } from 'fflate';
import content from '../../../src/config/contentBundle.json';
import { listAppointments, saveAppointment } from '../../../src/services/appointments/appointmentRepository';
import { createAppointment } from '../../support/dateFixtures';
import {
  advanceTime,
  createTestDependencies,
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { rejectDatabaseWrites } from '../../support/testDatabase';

async function openRoute(route, { appointments = [], timeZoneName = 'Europe/Berlin' } = {}) {
  const dependencies = await createTestDependencies({ household: { keyDate: '2027-02-14' } });
  dependencies.clock.timeZoneName = timeZoneName;
  for (const appointment of appointments) saveAppointment(dependencies.database, appointment);
  await renderApp(dependencies, route);
  return dependencies;
}

const openBriefing = () => openRoute('/dates/briefing', { appointments: [createAppointment()] });

async function fillBriefing() {
  await enterText('Title', 'Housing briefing');
  await pickValue('Date', '2027-02-16');
  await pickValue('Time', '09:00');
}

describe('the form', () => {
  test('saves a briefing after the arrival in German time from Texas', async () => {
    const { database } = await openRoute('/forms/appointment', { timeZoneName: 'America/Chicago' });
    await fillBriefing();
    await enterText('Place', 'Vogelweh');

    await pressButton('Save');

    expect(listAppointments(database)).toEqual([createAppointment({ id: expect.any(String) })]);
  });

  test('saves local time when the user chooses it', async () => {
    const { database } = await openRoute('/forms/appointment', { timeZoneName: 'America/Chicago' });
    await fillBriefing();
    await pressControl('radio', 'Local time');

    await pressButton('Save');

    expect(listAppointments(database)).toMatchObject([{ timeZone: 'local' }]);
  });

  test('does not ask for a time zone in Germany', async () => {
    await openRoute('/forms/appointment');

    await fillBriefing();

    expect(screen.queryByText('Which time zone?')).not.toBeOnTheScreen();
  });

  test('asks for a missing date', async () => {
    await openRoute('/forms/appointment?title=Call');

    await pressButton('Save');

    expect(screen.getByText('Choose the day of the appointment.')).toBeOnTheScreen();
  });

  test('warns that the reminder time has passed', async () => {
    await openRoute('/forms/appointment');

    await pickValue('Date', '2027-01-09');
    await pickValue('Time', '10:30');

    expect(screen.getByText(/already passed/)).toBeOnTheScreen();
  });

  test('links a place that is picked from the directory', async () => {
    const [place] = content.places;
    const { database } = await openRoute('/forms/appointment');
    await fillBriefing();
    await enterText('Place', place.name.toLowerCase());
    await advanceTime(1000);
    await pressButton(place.name);

    await pressButton('Save');

    expect(listAppointments(database)).toMatchObject([{ placeId: place.id }]);
  });

  test('takes its title from the task that opened it', async () => {
    await openRoute('/tasks/start-housing-allowance');

    await pressButton('Add appointment');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Start your housing allowance');
  });

  test('keeps its values after a failed save', async () => {
    const { database } = await openRoute('/forms/appointment');
    await fillBriefing();
    rejectDatabaseWrites(database);

    await pressButton('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Housing briefing');
  });

  test('schedules the reminder of an appointment that is saved before any permission prompt', async () => {
    const { notificationScheduler } = await openRoute('/forms/appointment');
    await fillBriefing();

    await pressButton('Save');
    await advanceTime(1000);

    expect(notificationScheduler.pendingReminders.map(({ title }) => title)).toContain('Housing briefing');
  });

  test('shows no permission prompt for an appointment without a reminder', async () => {
    const { notificationScheduler } = await openRoute('/forms/appointment');
    await fillBriefing();
    await pressControl('radio', 'None');

    await pressButton('Save');

    expect(notificationScheduler.permission).toBe('requestable');
  });
});

describe('an appointment', () => {
  test('shows its new time after an edit', async () => {
    await openBriefing();
    await pressButton('Edit');
    await pickValue('Time', '14:30');

    await pressButton('Save');

    expect(screen.getByText('2:30 PM')).toBeOnTheScreen();
  });

  test('is removed by Delete', async () => {
    const { database } = await openBriefing();

    await pressButton('Delete appointment');

    expect(listAppointments(database)).toEqual([]);
  });

  test('is restored by Undo', async () => {
    const { database } = await openBriefing();
    await pressButton('Delete appointment');

    await pressButton('Undo');

    expect(listAppointments(database)).toEqual([createAppointment()]);
  });

  test('is shared as an .ics file', async () => {
    const { shareSheet } = await openBriefing();

    await pressButton('Share calendar file');

    expect(strFromU8(shareSheet.sharedFiles[0].bytes)).toContain('DTSTART:20270216T080000Z');
  });

  test('reports a failed share', async () => {
    const { shareSheet } = await openBriefing();
    jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('shareFile failed'));

    await pressButton('Share calendar file');

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('is reported as not found for an unknown id', async () => {
    await openRoute('/dates/unknown');

    expect(screen.getByText('We couldn’t find that appointment')).toBeOnTheScreen();
  });
});

describe('an event', () => {
  const eventRoute = '/events/mainz-rosenmontag-parade-2027-02-08';

  test('is saved once, in German time, after a double tap', async () => {
    const { database } = await openRoute(eventRoute, { timeZoneName: 'America/Chicago' });

    fireEvent.press(screen.getByRole('button', { name: 'Save to Dates' }));
    await pressButton('Save to Dates');

    expect(listAppointments(database)).toMatchObject([
      { date: '2027-02-08', time: '11:11', timeZone: 'germany' },
    ]);
  });

  test('opens its appointment once it is saved', async () => {
    await openRoute(eventRoute);
    await pressButton('Save to Dates');

    await pressButton('Saved to Dates');

    expect(screen.getByText('Reminder 1 day before')).toBeOnTheScreen();
  });
});

test('Home shows the next two appointments', async () => {
  const appointments = ['08', '11', '12', '13'].map((day) =>
    createAppointment({ id: day, title: `Visit ${day}`, date: `2027-01-${day}` }),
  );

  await openRoute('/', { appointments });

  expect(screen.getAllByText(/^Visit \d+$/).map(({ props }) => props.children)).toEqual([
    'Visit 11',
    'Visit 12',
  ]);
});
