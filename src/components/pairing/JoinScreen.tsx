import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDatabaseStatus } from '../../services/database/useDatabaseStatus';
import { usePairingQuery } from '../../services/pairing/pairingQueries';
import { usePairingAttempt, type PairingAttempt } from '../../services/pairing/usePairingAttempt';
import { AttemptStep } from './AttemptStep';
import { AwaitingPartnerStep } from './AwaitingPartnerStep';
import { FAILURE_DESCRIPTIONS } from './failureDescriptions';
import { IdentityStep } from './IdentityStep';
import { ScanCodeStep } from './ScanCodeStep';
import { TypeCodeStep, type TypingReason } from './TypeCodeStep';
import { useLeaveWhenPaired } from './useLeaveWhenPaired';

function describeRefusedCode({ state }: PairingAttempt): string | undefined {
  if (state.step !== 'failed' || !['unknownCode', 'usedCode'].includes(state.failure)) return undefined;
  const { title, message } = FAILURE_DESCRIPTIONS[state.failure];
  return `${title}. ${message}`;
}

function JoinFlow(): ReactNode {
  const pairing = usePairingQuery();
  const attempt = usePairingAttempt();
  const [hasIdentity, setHasIdentity] = useState(false);
  const [typingReason, setTypingReason] = useState<TypingReason | null>(null);
  const [codeText, setCodeText] = useState('');
  useLeaveWhenPaired();

  const isIdle = attempt.state.step === 'idle';
  const refusalMessage = describeRefusedCode(attempt);

  if (pairing) return <AwaitingPartnerStep pairing={pairing} />;
  if (!hasIdentity)
    return <IdentityStep submitLabel="Scan my partner’s code" onSaved={() => setHasIdentity(true)} />;
  if (typingReason && (isIdle || refusalMessage)) {
    return (
      <TypeCodeStep
        typingReason={typingReason}
        codeText={codeText}
        refusalMessage={refusalMessage}
        onChange={(text) => {
          setCodeText(text);
          attempt.resetAttempt();
        }}
        onCode={attempt.startJoining}
        onScanInstead={() => {
          setTypingReason(null);
          attempt.resetAttempt();
        }}
      />
    );
  }
  if (isIdle) return <ScanCodeStep onCode={attempt.startJoining} onTypeInstead={setTypingReason} />;
  return <AttemptStep side="joiner" attempt={attempt} onRetry={attempt.resetAttempt} />;
}

/** Available before onboarding, where the host's household replaces the questions. */
export function JoinScreen(): ReactNode {
  return useDatabaseStatus() === 'ready' ? <JoinFlow /> : <Redirect href="/" />;
}
