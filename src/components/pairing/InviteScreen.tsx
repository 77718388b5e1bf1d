import type { ReactNode } from 'react';
import { usePairingQuery } from '../../services/pairing/pairingQueries';
import { usePairingAttempt } from '../../services/pairing/usePairingAttempt';
import { AttemptStep } from './AttemptStep';
import { AwaitingPartnerStep } from './AwaitingPartnerStep';
import { IdentityStep } from './IdentityStep';
import { useLeaveWhenPaired } from './useLeaveWhenPaired';

export function InviteScreen(): ReactNode {
  const pairing = usePairingQuery();
  const attempt = usePairingAttempt();
  useLeaveWhenPaired();

  if (pairing) return <AwaitingPartnerStep pairing={pairing} />;
  if (attempt.state.step === 'idle')
    return <IdentityStep submitLabel="Show my code" onSaved={attempt.startHosting} />;
  return <AttemptStep side="host" attempt={attempt} onRetry={attempt.startHosting} />;
}
