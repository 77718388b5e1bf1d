import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useUnpairMutation } from '../../services/pairing/pairingQueries';
import type { Pairing } from '../../utils/sync/syncStatus';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ProgressNote } from './ProgressNote';
import { StatusStep } from './StatusStep';
import { useSyncStatusDescription } from './useSyncStatusDescription';

/** Shown from this user's confirmation until the partner's first message. */
export function AwaitingPartnerStep({ pairing }: { pairing: Pairing }): ReactNode {
  const unpairMutation = useUnpairMutation();
  const { icon, tone, title, message, retryAction } = useSyncStatusDescription(pairing);
  return (
    <StatusStep
      icon={ShieldCheck}
      title="Almost there"
      message="Once your partner taps “Yes, it matches” with the app open, you’ll both see the same checklist."
      footer={
        <Button
          label="Cancel Team Up"
          variant="secondary"
          isBusy={unpairMutation.isPending}
          onPress={unpairMutation.mutate}
        />
      }
    >
      {tone === 'warning' ? (
        <Banner icon={icon} title={`${title}.`} message={message} action={retryAction} />
      ) : (
        <ProgressNote text="Waiting for your partner’s phone" />
      )}
    </StatusStep>
  );
}
