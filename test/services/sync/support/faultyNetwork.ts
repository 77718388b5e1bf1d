import { createFakeRelayClient } from '../../../../dev/fakes/fakeRelayClient';
import { RelayError } from '../../../../src/services/device/relayClient';

const MAX_REORDER_DELAY_MS = 10_000;
const MAX_LATENCY_MS = 100;
const REQUEST_FAULTS = ['requestLost', 'responseLost', 'reordered', 'duplicated'];
const FAULT_PERCENTAGE = 25;

function waitForTimeout(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** A relay behind a network that delays every request and, while `hasFaults` is set, disturbs one in four. */
export function createFaultyNetwork(random) {
  const reliableClient = createFakeRelayClient();

  async function sendRequest(handleRequest) {
    const isFaulty = network.hasFaults && random.getInteger(100) < FAULT_PERCENTAGE;
    const fault = isFaulty ? random.pickItem(REQUEST_FAULTS) : null;
    if (fault === 'reordered' || fault === 'duplicated') {
      // No client waits for the late copy, so its result is discarded.
      setTimeout(() => Promise.allSettled([handleRequest()]), random.getInteger(MAX_REORDER_DELAY_MS));
    }
    if (fault === 'requestLost' || fault === 'reordered') throw new RelayError(`sendRequest: fault=${fault}`);
    const result = await handleRequest();
    await waitForTimeout(1 + random.getInteger(MAX_LATENCY_MS));
    if (fault === 'responseLost') throw new RelayError(`sendRequest: fault=${fault}`);
    return result;
  }

  const network = {
    hasFaults: true,
    envelopeStore: reliableClient.envelopeStore,
    postedEnvelopes: [],
    // A write ignores its abort signal: it reaches the relay even if its sender has crashed.
    relayClient: {
      postEnvelope(pairId, envelope, { shouldReplace }) {
        network.postedEnvelopes.push(envelope);
        return sendRequest(() => reliableClient.postEnvelope(pairId, envelope, { shouldReplace }));
      },
      fetchEnvelopes: (pairId, options) => sendRequest(() => reliableClient.fetchEnvelopes(pairId, options)),
      deleteEnvelope: (pairId, seq) => sendRequest(() => reliableClient.deleteEnvelope(pairId, seq)),
      deleteAllEnvelopes: (pairId) => sendRequest(() => reliableClient.deleteAllEnvelopes(pairId)),
    },
  };
  return network;
}
