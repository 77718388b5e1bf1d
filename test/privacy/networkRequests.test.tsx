import { screen } from 'expo-router/testing-library';
import { seedEveryRecord, seedUnreadableDatabase } from '../../dev/samples/backup';
import { createHttpContentClient } from '../../src/services/content/httpContentClient';
import { endPairing } from '../../src/services/pairing/pairingLifecycle';
import { readProfile } from '../../src/services/profile/profileRepository';
import { createHttpRelayClient } from '../../src/services/sync/httpRelayClient';
import { listRouteUrls } from '../support/appRoutes';
import {
  advanceTime,
  createTestDependencies,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

const RELAY_URL = 'https://relay.example';
/** Longer than the delays before the first sync message and the content check. */
const OBSERVATION_MS = 10_000;
const USER_TEXT_PATTERN =
  /Sell the kayak|neighbors|Wardrobes|ckerei|Musterweg|Mustermann|example\.com|landlord|"Alex"|activeDuty|2027-06-15/;

const { mainUrls, onboardingUrls, recoveryUrls } = listRouteUrls();

let requests;

function recordRequest(url, { method = 'GET', headers = {}, body = '' } = {}) {
  requests.push({ url: String(url), method, headers, body });
}

/** Answers as a relay that accepts every envelope and has none to deliver. A long poll stays open. */
function createRelayResponse(url, { method = 'GET' } = {}) {
  if (/wait=[1-9]/.test(url)) return new Promise(() => {});
  return { status: { GET: 200, POST: 201, DELETE: 204 }[method], headers: new Map(), text: async () => '[]' };
}

// Replaces every network API of the runtime, so no request leaves the process.
beforeEach(() => {
  requests = [];
  globalThis.fetch = async (url, options) => {
    recordRequest(url, options);
    return createRelayResponse(url, options);
  };
  globalThis.WebSocket = function WebSocket(url) {
    recordRequest(url);
  };
  globalThis.XMLHttpRequest = class {
    open(method, url) {
      recordRequest(url, { method });
    }
  };
});

/** Opens `url` with the production HTTP clients. */
async function visitScreen(url, seedData) {
  const dependencies = {
    ...(await createTestDependencies({ now: '2027-05-23T08:41+02:00' })),
    contentClient: createHttpContentClient(() => RELAY_URL),
    relayClient: createHttpRelayClient(() => RELAY_URL),
  };
  await seedData(dependencies);
  await renderApp(dependencies, url);
  await advanceTime(OBSERVATION_MS);
  return dependencies;
}

/** Includes the sources of images, which the platform loads without JavaScript's network APIs. */
function listOtherHostUrls() {
  const imageUrls = screen.root
    .findAll(({ props }) => /^https?:/.test(props.source?.uri))
    .map(({ props }) => props.source.uri);
  return [...requests.map(({ url }) => url), ...imageUrls].filter((url) => !url.startsWith(`${RELAY_URL}/`));
}

/** Returns all requests as text, followed by the decoded form of each base64 run in them. */
function readRequestText() {
  const text = requests
    .map(({ url, headers, body }) => `${decodeURIComponent(url)} ${JSON.stringify(headers)} ${body}`)
    .join('\n');
  const base64Runs = text.match(/[\w+/-]{16,}/g) ?? [];
  return [text, ...base64Runs.map((run) => Buffer.from(run, 'base64').toString())].join('\n');
}

async function seedUnpairedRecords(dependencies) {
  await seedEveryRecord(dependencies);
  await endPairing(dependencies);
}

test.each([
  ...mainUrls.map((url) => [url, url === '/team-up/invite' ? seedUnpairedRecords : seedEveryRecord]),
  ...onboardingUrls.filter((url) => url !== '/onboarding/reminders').map((url) => [url, () => {}]),
  ...recoveryUrls.map((url) => [url, seedUnreadableDatabase]),
])('%s contacts only the relay and sends it nothing readable', async (url, seedData) => {
  await visitScreen(url, seedData);

  expect(screen).toHavePathname(url.split('?')[0]);
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(listOtherHostUrls()).toEqual([]);
  expect(readRequestText()).not.toMatch(USER_TEXT_PATTERN);
});

// The last step redirects until the earlier ones are answered, so it cannot be opened by its URL.
test('answering onboarding up to its last step sends nothing', async () => {
  await visitScreen('/onboarding/phase', () => {});

  await pressControl('radio', /Leaving/);
  await pressButton('Continue');
  await pressControl('radio', /Active duty/);
  await pressButton('Continue');
  await pressButton('I don’t have a date yet');
  await pressButton('Skip for now');
  await advanceTime(OBSERVATION_MS);

  expect(screen).toHavePathname('/onboarding/reminders');
  expect(requests).toEqual([]);
});

test('the recorded requests of a paired phone include its checklist and the content check', async () => {
  await visitScreen('/', seedEveryRecord);

  expect(requests).toContainEqual(
    expect.objectContaining({ method: 'POST', body: expect.stringMatching(/ciphertext.{1000}/) }),
  );
  expect(requests).toContainEqual(expect.objectContaining({ url: expect.stringContaining('/content') }));
});

test('no request reveals the device id', async () => {
  const { database } = await visitScreen('/', seedEveryRecord);

  expect(readRequestText()).not.toContain(readProfile(database).deviceId);
});

test('the first launch excludes the documents directory from the system backup', async () => {
  const { systemBackup } = await visitScreen('/welcome', () => {});

  expect(systemBackup.areDocumentsExcluded).toBe(true);
});

test('Privacy says so if that exclusion fails', async () => {
  await visitScreen('/settings/privacy', (dependencies) => {
    jest
      .spyOn(dependencies.systemBackup, 'excludeDocuments')
      .mockRejectedValue(new Error('Injected failure'));
    return seedEveryRecord(dependencies);
  });

  expect(screen.getByText('Your data may be in this phone’s iCloud backup.')).toBeOnTheScreen();
});
