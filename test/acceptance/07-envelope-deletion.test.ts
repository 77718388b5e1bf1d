import { createHttpRelayClient } from '../../src/services/sync/httpRelayClient';
import { waitUntil } from '../relay/support/waitUntil';
import { startRelay } from '../support/startRelay';
import { createTestPhone, HOST_SECRET, pairPhones } from '../support/testPhone';

let relay;
let sender;
let receiver;
const relayClient = createHttpRelayClient(() => relay.url);

beforeEach(async () => {
  relay = await startRelay();
  sender = await createTestPhone('Alex', relayClient);
  receiver = await createTestPhone('Sam', relayClient);
});

afterEach(async () => {
  for (const phone of [sender, receiver]) phone.terminateApp();
  await relay.stopRelay();
});

async function listStoredSeqs() {
  return (await relayClient.fetchEnvelopes(HOST_SECRET.sendPairId)).map(({ seq }) => seq);
}

test('the relay holds no envelope for a sequence number once the partner has fetched it', async () => {
  receiver.appLifecycle.setForeground(false);
  sender.completeTask('contact-unit-sponsor');
  await pairPhones(sender, receiver);
  await waitUntil(async () => (await listStoredSeqs()).includes(1));
  sender.terminateApp();

  receiver.appLifecycle.setForeground(true);
  await waitUntil(() => receiver.syncController.getSyncState().areDigestsEqual);

  expect(await listStoredSeqs()).toEqual([]);
});
