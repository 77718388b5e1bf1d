import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import type { PairingAttempt } from '../../services/pairing/usePairingAttempt';
import type { Side } from '../../utils/sync/syncMessage';
import { Button } from '../ui/Button';
import { ComparisonStep } from './ComparisonStep';
import { FAILURE_DESCRIPTIONS } from './failureDescriptions';
import { InvitationStep } from './InvitationStep';
import { ProgressNote } from './ProgressNote';
import { StatusStep } from './StatusStep';

type AttemptStepProps = { side: Side; attempt: PairingAttempt; onRetry: () => void };

const CONNECTING_TEXTS: Record<Side, { title: string; message: string }> = {
  host: { title: 'Making your code', message: 'Have your partner open Hallo K-Town on their phone.' },
  joiner: {
    title: 'Finding your partner’s phone',
    message: 'Their code needs to stay open on their screen.',
  },
};

/** Shows a started attempt while no pairing is stored. A confirmed attempt without one was canceled. */
export function AttemptStep({ side, attempt, onRetry }: AttemptStepProps): ReactNode {
  const { state } = attempt;
  switch (state.step) {
    case 'connecting':
      return (
        <StatusStep
          icon={ArrowLeftRight}
          {...CONNECTING_TEXTS[side]}
          footer={<Button label="Cancel" variant="secondary" onPress={attempt.resetAttempt} />}
        >
          <ProgressNote text="Connecting…" />
        </StatusStep>
      );
    case 'inviting':
      return <InvitationStep {...state.invitation} />;
    case 'comparing':
      return (
        <ComparisonStep
          side={side}
          comparisonNumber={state.comparisonNumber}
          onConfirm={attempt.confirmNumber}
          onReject={attempt.rejectNumber}
        />
      );
    default:
      return (
        <StatusStep
          {...FAILURE_DESCRIPTIONS[state.step === 'failed' ? state.failure : 'canceled']}
          footer={<Button label="Try again" onPress={onRetry} />}
        />
      );
  }
}
