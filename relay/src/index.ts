import { openPostgresEnvelopeStore } from './postgres/postgresEnvelopeStore';
import { runRelay } from './runRelay';

runRelay({ openEnvelopeStore: openPostgresEnvelopeStore });
