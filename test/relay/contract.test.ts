import { createInMemoryEnvelopeStore } from '../../dev/relay/inMemoryEnvelopeStore';
import { describeRelayContract } from './support/relayContract';

describeRelayContract(createInMemoryEnvelopeStore);
