import * as v from 'valibot';
import { RELAY_REQUEST_TIMEOUT_MS } from '../../config/syncLimits';
import { envelopeSchema, type Envelope } from '../../utils/sync/wireSchema';
import { RelayError, type RelayClient } from '../device/relayClient';
import { runWithTimeout } from './cancellation';

const EXPECTED_STATUSES = { POST: [201, 409], GET: [200], DELETE: [204] };

type RelayRequest = {
  method: keyof typeof EXPECTED_STATUSES;
  path: string;
  envelope?: Envelope;
  signal?: AbortSignal;
};
type RelayResponse = { status: number; headers: Headers; bodyText: string };

const envelopeListSchema = v.pipe(v.string(), v.parseJson(), v.array(envelopeSchema));

/** Retry-After is a number of seconds or an HTTP date. Returns 0 if it is absent or invalid. */
function parseRetryAfterMs(headers: Headers): number {
  const headerValue = headers.get('Retry-After') ?? '';
  if (/^\d+$/.test(headerValue)) return Number(headerValue) * 1000;
  return Date.parse(headerValue) - Date.parse(headers.get('Date') ?? '') || 0;
}

export function createHttpRelayClient(getRelayUrl: () => string): RelayClient {
  async function fetchResponse(
    { method, path, envelope }: RelayRequest,
    signal: AbortSignal,
  ): Promise<RelayResponse> {
    const content = envelope && {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(envelope),
    };
    try {
      const response = await fetch(getRelayUrl() + path, { method, credentials: 'omit', signal, ...content });
      return { status: response.status, headers: response.headers, bodyText: await response.text() };
    } catch (cause) {
      throw new RelayError(`fetchResponse: network error or timeout for method=${method}`, { cause });
    }
  }

  async function sendRequest(request: RelayRequest): Promise<RelayResponse> {
    const response = await runWithTimeout(RELAY_REQUEST_TIMEOUT_MS, request.signal, (signal) =>
      fetchResponse(request, signal),
    );
    const { status, headers } = response;
    if (EXPECTED_STATUSES[request.method].includes(status)) return response;
    // The message omits request.path, which contains a pair id.
    throw new RelayError(`sendRequest: unexpected status=${status} for method=${request.method}`, {
      status,
      retryAfterMs: parseRetryAfterMs(headers),
    });
  }

  return {
    async postEnvelope(pairId, envelope, { shouldReplace = false, signal } = {}) {
      const path = `/pairs/${pairId}/envelopes?replace=${shouldReplace}`;
      const { status } = await sendRequest({ method: 'POST', path, envelope, signal });
      return status === 201 ? 'stored' : 'conflict';
    },
    async fetchEnvelopes(pairId, { afterSeq = 0, waitSeconds = 0, signal } = {}) {
      const path = `/pairs/${pairId}/envelopes?after=${afterSeq}&wait=${waitSeconds}`;
      const { bodyText } = await sendRequest({ method: 'GET', path, signal });
      const result = v.safeParse(envelopeListSchema, bodyText);
      if (!result.success) throw new RelayError('fetchEnvelopes: response body is not an array of envelopes');
      return result.output;
    },
    async deleteEnvelope(pairId, seq, { signal } = {}) {
      await sendRequest({ method: 'DELETE', path: `/pairs/${pairId}/envelopes/${seq}`, signal });
    },
    async deleteAllEnvelopes(pairId, { signal } = {}) {
      await sendRequest({ method: 'DELETE', path: `/pairs/${pairId}`, signal });
    },
  };
}
