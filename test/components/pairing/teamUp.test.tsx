import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { seedPartner } from '../../../dev/samples/pairing';
import { QrCode } from '../../../src/components/pairing/QrCode';
import { writeEntry } from '../../../src/services/checklist/entryRepository';
import { saveLastCheck } from '../../../src/services/content/contentCheckRepository';
import { builtInContent, readContent } from '../../../src/services/content/contentRepository';
import {
  readPairing,
  readPartner,
  updatePartnerVersion,
} from '../../../src/services/pairing/pairingRepository';
import { readProfile } from '../../../src/services/profile/profileRepository';
import {
  advanceSyncCycle,
  createPartnerPhone,
  joinPartnerByQr,
  scanPartnerCode,
  scanQrText,
  submitIdentity,
} from '../../support/pairRenderedApp';
import {
  advanceTime,
  createTestDependencies,
  enterText,
  pressButton,
  renderApp,
} from '../../support/renderApp';
import { getTaskTitle } from '../../support/taskTitles';
import { joinWithCode, startHosting } from '../../support/testPhone';

const CODE_PATTERN = /^[0-9A-Z]{4} [0-9A-Z]{4}$/;
const NEWER_TEMPLATE = {
  ...builtInContent.tasks.find(({ id }) => id === 'set-up-euro-account'),
  id: 'register-bicycle',
  title: 'Register your bicycle',
};

let dependencies;

describe('joining before onboarding', () => {
  let partner;

  beforeEach(async () => {
    dependencies = await createTestDependencies();
    await renderApp(dependencies);
    partner = await createPartnerPhone(dependencies);
    await pressButton('Join my partner’s checklist');
  });

  async function submitTypedCode(codeText) {
    dependencies.qrScanner.isPermissionGranted = false;
    await submitIdentity('Scan my partner’s code');
    await enterText('Team Up code', codeText);
    await pressButton('Connect');
  }

  test('opens Home with the host’s move and no way back', async () => {
    await joinPartnerByQr(dependencies);

    expect(screen.getByText('157')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('creates a profile with the chosen role and daily reminders', async () => {
    await submitIdentity('Scan my partner’s code');

    expect(readProfile(dependencies.database)).toMatchObject({ role: 'primary', notifyDaily: true });
  });

  test('finishes after the app was closed between Yes and the first message', async () => {
    const { secret } = await scanPartnerCode(dependencies, partner);
    await pressButton('Yes, it matches');
    screen.unmount();
    await renderApp(dependencies);
    expect(screen.getByText('Almost there')).toBeOnTheScreen();

    await partner.syncController.confirmPairing(secret);
    await advanceSyncCycle();

    expect(screen.getByText('157')).toBeOnTheScreen();
  });

  test('requires a nickname', async () => {
    await pressButton('Scan my partner’s code');

    expect(screen.getByText('Enter a first name or nickname.')).toBeOnTheScreen();
  });

  test('accepts a typed code in lower case with a dash when the camera is denied', async () => {
    const { code, resultPromise } = await startHosting(partner);

    await submitTypedCode(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

    const { comparisonNumber } = await resultPromise;
    expect(
      screen.getByText(`${comparisonNumber.slice(0, 3)} ${comparisonNumber.slice(3)}`),
    ).toBeOnTheScreen();
  });

  test('shows an error beside an unknown code and keeps the text', async () => {
    await submitTypedCode('K7TM 4QXD');

    expect(screen.getByText(/^That code isn’t valid/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Team Up code')).toHaveDisplayValue('K7TM 4QXD');
  });

  test('says that another QR code is not a Team Up code', async () => {
    await submitIdentity('Scan my partner’s code');

    await scanQrText(dependencies, 'WIFI:S:Lodging;;');

    expect(screen.getByText('That’s not a Team Up code.')).toBeOnTheScreen();
  });

  test('starts one handshake if the camera reports the code twice', async () => {
    await submitIdentity('Scan my partner’s code');
    const fetchSpy = jest.spyOn(dependencies.relayClient, 'fetchEnvelopes');
    const { onScan } = dependencies.qrScanner.mountedView;

    await act(async () => ['TEAMUP1:K7TM4QXD', 'TEAMUP1:K7TM4QXD'].forEach(onScan));

    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });

  test.each(['No, it doesn’t', 'Back'])('ends the host’s pairing after “%s”', async (label) => {
    const { secret } = await scanPartnerCode(dependencies, partner);
    await partner.syncController.confirmPairing(secret);

    await pressButton(label);
    await advanceSyncCycle();

    expect(readPairing(partner.database)).toBeNull();
  });

  test('says so if the host rejects the number', async () => {
    const { secret } = await scanPartnerCode(dependencies, partner);
    await pressButton('Yes, it matches');

    await act(() => partner.syncController.rejectPairing(secret));
    await advanceSyncCycle();

    expect(screen.getByText('Team Up was canceled')).toBeOnTheScreen();
  });

  test('says so if the key cannot be stored', async () => {
    await scanPartnerCode(dependencies, partner);
    dependencies.secretStore.isAvailable = false;

    await pressButton('Yes, it matches');

    expect(screen.getByText('This phone couldn’t finish')).toBeOnTheScreen();
  });
});

describe('inviting', () => {
  beforeEach(async () => {
    dependencies = await createTestDependencies({ household: { status: 'civilian' } });
    await renderApp(dependencies, '/team-up');
    await pressButton('Invite my partner');
    await submitIdentity('Show my code');
  });

  const readShownCode = () => screen.getByText(CODE_PATTERN).props.children.replace(' ', '');

  async function completePairing() {
    const partner = await createPartnerPhone(dependencies);
    const { secret } = await act(() => joinWithCode(partner, readShownCode()));
    await partner.syncController.confirmPairing(secret);
    await advanceTime();
    await pressButton('Yes, it matches');
    await advanceSyncCycle();
  }

  test('encodes the shown code in the QR code', () => {
    expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(`TEAMUP1:${readShownCode()}`);
  });

  test('returns to Team Up, which names the partner and is up to date', async () => {
    await completePairing();

    expect(screen.getByText('You and Sam')).toBeOnTheScreen();
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('leaves nothing of the handshake at the relay', async () => {
    await completePairing();

    expect(dependencies.relayClient.envelopeStore.listRows()).toEqual([]);
  });

  test('creates a new code after the first has expired', async () => {
    const firstCode = readShownCode();
    await advanceTime(600_000);

    await pressButton('Try again');

    expect(readShownCode()).not.toBe(firstCode);
  });
});

describe('with the partner’s app open', () => {
  let partner;

  beforeEach(async () => {
    dependencies = await createTestDependencies({ household: {} });
    await renderApp(dependencies, '/team-up');
    await pressButton('Join my partner’s checklist');
    partner = await joinPartnerByQr(dependencies);
  });

  test('unpairs both phones after a confirmation', async () => {
    await pressButton('Unpair');
    await pressButton('Unpair phones');

    expect(screen.getByRole('button', { name: 'Invite my partner' })).toBeOnTheScreen();
    expect(readPairing(partner.database)).toBeNull();
  });

  test('says that the partner ended Team Up', async () => {
    await act(() => partner.syncController.unpairDevice());
    await advanceSyncCycle();

    expect(screen.getByText('Sam ended Team Up. Your checklist stays on this phone.')).toBeOnTheScreen();
  });

  test('renders a check-off before it hashes the table', async () => {
    const name = getTaskTitle('contact-unit-sponsor');
    act(() => router.navigate('/checklist'));
    await advanceSyncCycle();
    const hashSpy = jest.spyOn(dependencies.hasher, 'hashText');

    fireEvent.press(screen.getByRole('checkbox', { name }));
    await advanceTime(17);

    expect(screen.getByRole('checkbox', { name })).toBeChecked();
    expect(screen.getByText(/Done by you/)).toBeOnTheScreen();
    expect(hashSpy).not.toHaveBeenCalled();
  });

  test('sends a changed nickname', async () => {
    await pressButton('You appear as Alex');
    await enterText('Your first name or nickname', ' Lexi ');
    await pressButton('Save');
    await advanceSyncCycle();

    expect(readPartner(partner.database).name).toBe('Lexi');
  });

  describe('and a newer content bundle', () => {
    beforeEach(() => {
      dependencies.contentClient.publishBundle({ tasks: [...builtInContent.tasks, NEWER_TEMPLATE] });
    });

    async function syncCompletedTask(taskId) {
      partner.completeTask(taskId);
      await advanceSyncCycle();
    }

    test('shows the partner’s check-off of a task that only the newer bundle has', async () => {
      await syncCompletedTask(NEWER_TEMPLATE.id);

      act(() => router.navigate(`/tasks/${NEWER_TEMPLATE.id}`));
      await advanceTime();

      expect(screen.getByText('Register your bicycle')).toBeOnTheScreen();
      expect(screen.getByText(/Done by Sam/)).toBeOnTheScreen();
    });

    test('requests no content after an entry for a known template', async () => {
      await syncCompletedTask('set-up-euro-account');

      expect(dependencies.contentClient.requestedVersions).toEqual([]);
    });

    test('requests content once for two unknown templates within five minutes', async () => {
      await syncCompletedTask('first-unknown-task');
      await syncCompletedTask('second-unknown-task');

      expect(dependencies.contentClient.requestedVersions).toHaveLength(1);
    });

    test('adopts the bundle five minutes later if a recent check throttled the request', async () => {
      const { clock, database } = dependencies;
      saveLastCheck(database, { checkedAtMs: clock.getTimestampMs(), result: 'upToDate' });
      await syncCompletedTask(NEWER_TEMPLATE.id);

      await advanceTime(300_000);

      expect(readContent(database).tasks.at(-1).title).toBe('Register your bicycle');
    });
  });
});

describe('with the partner’s app closed', () => {
  beforeEach(async () => {
    dependencies = await createTestDependencies({ household: {} });
    await seedPartner(dependencies);
  });

  test.each([
    ['Waiting for Sam’s phone', () => writeEntry(dependencies, 'task/a/notes', 'Pet room')],
    ['Can’t connect', () => (dependencies.relayClient.failure = {})],
    ['Sync paused', () => (dependencies.relayClient.failure = { status: 403 })],
    ['No updates from Sam since Jan 9', () => dependencies.clock.setTime('2027-01-24T10:00+01:00')],
    ['Update the app to keep syncing', () => updatePartnerVersion(dependencies.database, 2)],
    ['Team up again on this phone.', () => dependencies.secretStore.secrets.clear()],
  ])('shows “%s”', async (expectedText, arrangeState) => {
    arrangeState();

    await renderApp(dependencies, '/team-up');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('resumes a paused sync on Try again', async () => {
    dependencies.relayClient.failure = { status: 403 };
    await renderApp(dependencies, '/team-up');
    dependencies.relayClient.failure = null;

    await pressButton('Try again');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});
