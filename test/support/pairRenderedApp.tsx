import { act } from 'expo-router/testing-library';
import { createFakeRelayClient } from '../../dev/fakes/fakeRelayClient';
import { seedHousehold } from '../../dev/samples/support/seedHousehold';
import { advanceTime, enterText, pressButton, pressControl } from './renderApp';
import { createTestPhone, startHosting } from './testPhone';

/** Long enough for a message, its acknowledgement and the renders that they cause. */
export async function advanceSyncCycle() {
  await advanceTime(250);
  await advanceTime(250);
}

/** Returns Sam's phone, which has a household and shares the relay of the rendered app. */
export async function createPartnerPhone(dependencies) {
  const partner = await createTestPhone('Sam', createFakeRelayClient(dependencies.relayClient.envelopeStore));
  seedHousehold(partner, { keyDate: '2027-06-15' });
  partner.launchApp();
  return partner;
}

export async function submitIdentity(submitLabel) {
  await enterText('Your first name or nickname', 'Alex');
  await pressControl('radio', 'Yes, I am');
  await pressButton(submitLabel);
}

export async function scanQrText({ qrScanner }, qrText) {
  act(() => qrScanner.mountedView.onScan(qrText));
  await advanceTime();
}

/** Takes the rendered /join route to the comparison number. Returns the partner's side of the handshake. */
export async function scanPartnerCode(dependencies, partner) {
  const { code, resultPromise } = await startHosting(partner);
  await submitIdentity('Scan my partner’s code');
  await scanQrText(dependencies, `TEAMUP1:${code}`);
  return resultPromise;
}

/** Completes the rendered /join route and returns the partner's phone. */
export async function joinPartnerByQr(dependencies) {
  const partner = await createPartnerPhone(dependencies);
  const { secret } = await scanPartnerCode(dependencies, partner);
  await partner.syncController.confirmPairing(secret);
  await pressButton('Yes, it matches');
  await advanceSyncCycle();
  return partner;
}
