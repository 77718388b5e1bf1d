import { RelayError } from '../../../src/services/device/relayClient';
import { hostHandshake } from '../../../src/services/pairing/handshake';
import { deriveKeyPair } from '../../../src/utils/sync/keyAgreement';
import { joinWithCode, startHosting } from '../../support/testPhone';
import { createSeededRandom } from '../sync/support/seededRandom';
import { createTwoPhones, runSyncCycle } from '../sync/support/twoPhones';

const OTHER_PUBLIC_KEY = deriveKeyPair(new Uint8Array(32).fill(9)).publicKey;

async function runHandshake({ host, joiner }) {
  const { code, resultPromise } = await startHosting(host);
  const [hostResult, joinerResult] = await Promise.all([resultPromise, joinWithCode(joiner, code)]);
  return { code, hostResult, joinerResult };
}

/** Makes the relay store `publicBytes` in place of what `phone` posts as `seq`. */
function replacePostedBytes({ relayClient }, seq, publicBytes) {
  const { postEnvelope } = relayClient;
  const ciphertext = Buffer.from(publicBytes).toString('base64');
  relayClient.postEnvelope = (pairId, envelope) =>
    postEnvelope(pairId, envelope.seq === seq ? { ...envelope, ciphertext } : envelope);
}

test('gives both phones the same six-digit number', async () => {
  const { hostResult, joinerResult } = await runHandshake(await createTwoPhones());

  expect(hostResult.comparisonNumber).toMatch(/^\d{6}$/);
  expect(joinerResult.comparisonNumber).toBe(hostResult.comparisonNumber);
});

test('gives both phones the same key and opposite addresses', async () => {
  const { hostResult, joinerResult } = await runHandshake(await createTwoPhones());

  const { sharedKey, sendPairId, receivePairId } = hostResult.secret;
  expect(joinerResult.secret).toEqual({
    side: 'joiner',
    sharedKey,
    sendPairId: receivePairId,
    receivePairId: sendPairId,
  });
});

test('posts only public keys until a user confirms', async () => {
  const phones = await createTwoPhones();
  phones.host.launchApp();
  phones.host.writeValue('task/a/notes', 'Pet room');

  await runHandshake(phones);
  await runSyncCycle();

  const byteCounts = phones.envelopeStore
    .listRows()
    .map(({ envelope }) => Buffer.byteLength(envelope.ciphertext, 'base64'));
  expect(byteCounts).toEqual([32, 32]);
});

test('accepts one of two concurrent joiners', async () => {
  const { host, joiner } = await createTwoPhones();
  const { code } = await startHosting(host);

  const results = await Promise.all([joinWithCode(joiner, code), joinWithCode(joiner, code)]);

  expect(results.map((result) => result.failure)).toEqual([undefined, 'usedCode']);
});

test('refuses a code after its handshake', async () => {
  const phones = await createTwoPhones();
  const { code } = await runHandshake(phones);

  expect(await joinWithCode(phones.joiner, code)).toEqual({ failure: 'usedCode' });
});

test('refuses a code that no host shows', async () => {
  const { joiner } = await createTwoPhones();

  expect(await joinWithCode(joiner, 'K7TM4QXD')).toEqual({ failure: 'unknownCode' });
});

test('aborts if the host key does not match the commitment', async () => {
  const phones = await createTwoPhones();
  replacePostedBytes(phones.host, 2, OTHER_PUBLIC_KEY);

  const { joinerResult } = await runHandshake(phones);

  expect(joinerResult).toEqual({ failure: 'invalidKey' });
});

test('gives different numbers if the joiner key was replaced', async () => {
  const phones = await createTwoPhones();
  phones.host.randomSource = createSeededRandom(1);
  phones.joiner.randomSource = createSeededRandom(2);
  replacePostedBytes(phones.joiner, 1, OTHER_PUBLIC_KEY);

  const { hostResult, joinerResult } = await runHandshake(phones);

  expect(joinerResult.comparisonNumber).toMatch(/^\d{6}$/);
  expect(joinerResult.comparisonNumber).not.toBe(hostResult.comparisonNumber);
});

test('aborts on a joiner key of the wrong size', async () => {
  const { host, joiner } = await createTwoPhones();
  replacePostedBytes(joiner, 1, new Uint8Array(31));
  const { code, resultPromise } = await startHosting(host);

  void joinWithCode(joiner, code);

  expect(await resultPromise).toEqual({ failure: 'invalidKey' });
});

test('completes although the response to the joiner’s key is lost', async () => {
  const { host, joiner } = await createTwoPhones();
  jest.spyOn(joiner.relayClient, 'postEnvelope').mockImplementationOnce(async (pairId, envelope) => {
    await host.relayClient.postEnvelope(pairId, envelope);
    throw new RelayError('response lost');
  });
  const { code, resultPromise } = await startHosting(host);

  const joinerResultPromise = joinWithCode(joiner, code);
  await jest.advanceTimersByTimeAsync(2000);

  expect(await joinerResultPromise).toMatchObject({
    comparisonNumber: (await resultPromise).comparisonNumber,
  });
});

test('expires after 10 minutes', async () => {
  const { host } = await createTwoPhones();
  const { resultPromise } = await startHosting(host);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(await resultPromise).toEqual({ failure: 'expired' });
});

test('refuses a joiner after the host was suspended for 10 minutes', async () => {
  const { host, joiner } = await createTwoPhones();
  const { code, resultPromise } = await startHosting(host);
  jest.setSystemTime(Date.now() + 600_000);

  void joinWithCode(joiner, code);

  expect(await resultPromise).toEqual({ failure: 'expired' });
});

test('deletes the temporary addresses when the host cancels', async () => {
  const { host, envelopeStore } = await createTwoPhones();
  const { abortController, resultPromise } = await startHosting(host);

  abortController.abort();
  await Promise.allSettled([resultPromise]);

  expect(envelopeStore.listRows()).toEqual([]);
});

test('fails without a retry if the host starts offline', async () => {
  const { host } = await createTwoPhones();
  host.relayClient.failure = {};

  expect(await hostHandshake(host, jest.fn(), new AbortController().signal)).toEqual({
    failure: 'relayUnavailable',
  });
});
