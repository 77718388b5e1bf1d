import { randomBytes } from 'node:crypto';

export function createEnvelope(seq, ciphertextBytes = 48) {
  return {
    seq,
    nonce: randomBytes(24).toString('base64'),
    ciphertext: randomBytes(ciphertextBytes).toString('base64'),
  };
}

export function postEnvelope(relay, pairId, envelope, { query = '', headers = {} } = {}) {
  return fetch(`${relay.url}/pairs/${pairId}/envelopes?${query}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(envelope),
  });
}

export async function postSeqs(relay, pairId, seqs) {
  for (const seq of seqs) await postEnvelope(relay, pairId, createEnvelope(seq));
}

export async function fetchEnvelopes(relay, pairId, query = 'after=0') {
  const response = await fetch(`${relay.url}/pairs/${pairId}/envelopes?${query}`);
  return response.json();
}

export async function fetchSeqs(relay, pairId, query = undefined) {
  return (await fetchEnvelopes(relay, pairId, query)).map(({ seq }) => seq);
}

export function deleteResource(relay, path) {
  return fetch(relay.url + path, { method: 'DELETE' });
}

/** Rejects before the poll's own timeout, whose final query would hide a missed wake-up. */
export async function pollSeqs(relay, pairId, afterSeq = 0) {
  const response = await fetch(`${relay.url}/pairs/${pairId}/envelopes?after=${afterSeq}&wait=25`, {
    signal: AbortSignal.timeout(20_000),
  });
  return (await response.json()).map(({ seq }) => seq);
}

/** Runs `callback` after the store's next query has read its rows and before the caller receives them. */
export function interceptNextFetch(envelopeStore, callback) {
  const fetchStoredEnvelopes = envelopeStore.fetchEnvelopes;
  envelopeStore.fetchEnvelopes = async (...parameters) => {
    envelopeStore.fetchEnvelopes = fetchStoredEnvelopes;
    const envelopes = await fetchStoredEnvelopes(...parameters);
    await callback();
    return envelopes;
  };
}

/** Resolves once the poll has run its first query. `seqs` is the promise of its result. */
export function startWaitingPoll(relay, pairId, afterSeq = 0) {
  return new Promise((resolve) => {
    const seqs = pollSeqs(relay, pairId, afterSeq);
    interceptNextFetch(relay.envelopeStore, () => resolve({ seqs }));
  });
}
