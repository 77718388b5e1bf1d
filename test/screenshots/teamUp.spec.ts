import { test } from '@playwright/test';
import { createHttpRelayClient } from '../../src/services/sync/httpRelayClient';
import { deriveHandshakePairIds } from '../../src/utils/sync/keyAgreement';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openPreview } from '../support/previewPage';
import { startRelay } from '../support/startRelay';
import {
  HOST_IDENTITY,
  JOINER_IDENTITY,
  readShownCode,
  submitCode,
  submitIdentity,
} from '../support/teamUpPage';
import { createTestPhone, joinWithCode, startHosting } from '../support/testPhone';

const PAIRED_SAMPLES = ['seedIncomingFamily', 'seedPartner'];

let relay;
const relayClient = createHttpRelayClient(() => relay.url);

test.beforeAll(async () => {
  relay = await startRelay();
});
test.afterAll(() => relay.stopRelay());

function openWithRelay(page, route, samples = []) {
  return openPreview(page, `${route}?relay=${relay.url}`, { samples });
}

async function captureState(page, stateName, expectedText) {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `team-up-${stateName}`, { isFullLength: true });
}

async function scanQrText(page, qrText) {
  await page.waitForFunction(() => globalThis.fakes.qrScanner.mountedView);
  await page.evaluate((text) => globalThis.fakes.qrScanner.mountedView.onScan(text), qrText);
}

test('team up: pairing', async ({ page: hostPage, browser }) => {
  const joinerContext = await browser.newContext();
  const joinerPage = await joinerContext.newPage();
  await openWithRelay(hostPage, '/team-up', ['seedIncomingFamily']);
  await captureState(hostPage, '1-introduction', 'Split the move');
  await clickButton(hostPage, 'Invite my partner');
  await clickButton(hostPage, 'Show my code');
  await captureState(hostPage, '2-identity-errors', 'Enter a first name');
  await submitIdentity(hostPage, HOST_IDENTITY);
  await captureState(hostPage, '3-code', 'No camera?');

  await openWithRelay(joinerPage, '/join');
  await captureState(joinerPage, '2-identity', 'Who’s on this phone?');
  await submitIdentity(joinerPage, JOINER_IDENTITY);
  await captureState(joinerPage, '4-scan', 'Scan the code');
  await clickButton(joinerPage, 'Type the code instead');
  await submitCode(joinerPage, await readShownCode(hostPage));
  await captureState(joinerPage, '5-compare', 'Yes, it matches');
  await clickButton(joinerPage, 'Yes, it matches');
  await captureState(joinerPage, '6-awaiting-partner', 'Almost there');
  await clickButton(hostPage, 'Yes, it matches');
  await captureState(hostPage, '7-paired', 'Up to date');
  await joinerContext.close();
});

test('team up: expired code', async ({ page }) => {
  await page.clock.install();
  await openPreview(page, '/team-up/invite', { samples: ['seedIncomingFamily'] });
  await submitIdentity(page, HOST_IDENTITY);
  await readShownCode(page);
  await page.clock.fastForward('10:00');
  await captureState(page, 'invite-expired', 'The code has expired');
});

test('team up: failures while joining', async ({ page }) => {
  await openWithRelay(page, '/join');
  await submitIdentity(page, JOINER_IDENTITY);
  await scanQrText(page, 'WIFI:S:Lodging;;');
  await captureState(page, 'join-other-qr-code', 'not a Team Up code');
  await page.evaluate(() => globalThis.fakes.qrScanner.mountedView.onCameraError());
  await captureState(page, 'join-camera-failed', 'The camera didn’t start');
  await page.evaluate(() => (globalThis.fakes.qrScanner.isPermissionGranted = false));
  await clickButton(page, 'Scan the code instead');
  await page.getByText('Camera access is off').waitFor();
  await submitCode(page, 'K7TM 4QXD');
  await captureState(page, 'join-camera-denied-unknown-code', 'That code isn’t valid');

  const pendingRoutes = [];
  await page.route(`${relay.url}/pairs/**`, (route) => pendingRoutes.push(route));
  await clickButton(page, 'Connect');
  await captureState(page, 'join-connecting', 'Finding your partner’s phone');
  await pendingRoutes[0].abort();
  await captureState(page, 'join-offline', 'Can’t connect');
});

test('team up: creating a code', async ({ page }) => {
  await page.route(`${relay.url}/pairs/**`, () => {});
  await openWithRelay(page, '/team-up/invite', ['seedIncomingFamily']);
  await submitIdentity(page, HOST_IDENTITY);
  await captureState(page, 'invite-connecting', 'Making your code');
});

test('team up: invalid public key', async ({ page }) => {
  await openWithRelay(page, '/team-up/invite', ['seedIncomingFamily']);
  await submitIdentity(page, HOST_IDENTITY);
  const pairIds = deriveHandshakePairIds((await readShownCode(page)).replace(' ', ''));
  const truncatedKeyEnvelope = { seq: 1, nonce: 'A'.repeat(32), ciphertext: 'AAAA' };
  await relayClient.postEnvelope(pairIds.joiner, truncatedKeyEnvelope);
  await captureState(page, 'invite-invalid-key', 'The security check failed');
});

test.describe('team up: scanned code', () => {
  let host;
  let invitation;

  test.beforeEach(async ({ page }) => {
    host = await createTestPhone('Alex', relayClient);
    host.launchApp();
    invitation = await startHosting(host);
    await openWithRelay(page, '/join');
    await submitIdentity(page, JOINER_IDENTITY);
  });

  test.afterEach(() => {
    invitation.abortController.abort();
    host.terminateApp();
    return Promise.allSettled([invitation.resultPromise]);
  });

  test('unknown', async ({ page }) => {
    await scanQrText(page, 'TEAMUP1:K7TM4QXD');
    await captureState(page, 'join-unknown-code', 'That code isn’t valid');
  });

  test('already used', async ({ page }) => {
    await joinWithCode(await createTestPhone('Robin', relayClient), invitation.code);
    await scanQrText(page, `TEAMUP1:${invitation.code}`);
    await captureState(page, 'join-used-code', 'That code was already used');
  });

  test('number rejected on this phone', async ({ page }) => {
    await scanQrText(page, `TEAMUP1:${invitation.code}`);
    await clickButton(page, 'No, it doesn’t');
    await captureState(page, 'join-number-rejected', 'Good thing you checked');
  });

  test('number rejected by the host', async ({ page }) => {
    await scanQrText(page, `TEAMUP1:${invitation.code}`);
    await clickButton(page, 'Yes, it matches');
    await host.syncController.rejectPairing((await invitation.resultPromise).secret);
    await captureState(page, 'join-canceled', 'Team Up was canceled');
  });

  test('secure store unavailable', async ({ page }) => {
    await scanQrText(page, `TEAMUP1:${invitation.code}`);
    await page.evaluate(() => (globalThis.fakes.secretStore.isAvailable = false));
    await clickButton(page, 'Yes, it matches');
    await captureState(page, 'join-device-error', 'This phone couldn’t finish');
  });
});

test('team up: paired', async ({ page }) => {
  await openWithRelay(page, '/checklist', PAIRED_SAMPLES);
  await captureScreen(page, 'team-up-checklist-label');
  await clickButton(page, 'Team Up: Up to date');
  await clickButton(page, 'You appear as Alex');
  await captureScreen(page, 'team-up-identity-form');
  await clickButton(page, 'Close');
  await clickButton(page, 'Unpair');
  await captureScreen(page, 'team-up-unpair-dialog');
});

for (const [stateName, sample, expectedText] of [
  ['waiting', 'seedUndeliveredNote', 'Waiting for Sam’s phone'],
  ['partner-inactive', 'seedInactivePartner', 'No updates from Sam since May 3'],
  ['update-required', 'seedNewerPartnerApp', 'Update the app to keep syncing'],
  ['partner-unpaired', 'seedPartnerUnpaired', 'Sam ended Team Up'],
  ['secret-missing', 'seedMissingSecret', 'Team up again on this phone'],
]) {
  test(`team up: ${stateName}`, async ({ page }) => {
    await openWithRelay(page, '/team-up', [...PAIRED_SAMPLES, sample]);
    await captureState(page, `status-${stateName}`, expectedText);
  });
}

for (const [stateName, status, expectedText] of [
  ['offline', 503, 'Can’t connect'],
  ['paused', 403, 'Sync paused'],
]) {
  test(`team up: ${stateName}`, async ({ page }) => {
    await page.route(`${relay.url}/pairs/**`, (route) => route.fulfill({ status }));
    await openWithRelay(page, '/team-up', PAIRED_SAMPLES);
    await captureState(page, `status-${stateName}`, expectedText);
  });
}
