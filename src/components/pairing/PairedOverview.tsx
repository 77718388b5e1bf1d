import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { nicknamePreference } from '../../services/pairing/nicknamePreference';
import { useUnpairMutation } from '../../services/pairing/pairingQueries';
import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import type { Pairing } from '../../utils/sync/syncStatus';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { PartnerHeading } from './PartnerHeading';
import { SharingSummary } from './SharingSummary';
import { TeamUpFrame } from './TeamUpFrame';
import { useSyncStatusDescription } from './useSyncStatusDescription';

export function PairedOverview({
  pairing,
  partnerName,
}: {
  pairing: Pairing;
  partnerName: string;
}): ReactNode {
  const nickname = usePreferenceQuery(nicknamePreference);
  const { icon, tone, title, message, retryAction } = useSyncStatusDescription(pairing);
  const unpairMutation = useUnpairMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmUnpair(): void {
    setIsDialogOpen(false);
    unpairMutation.mutate();
  }

  return (
    <TeamUpFrame>
      <PartnerHeading nickname={nickname} partnerName={partnerName} />
      <RowGroup>
        <ListRow icon={icon} tone={tone} title={title} subtitle={message} />
      </RowGroup>
      {retryAction && <Button {...retryAction} />}
      <Section title="What’s shared">
        <SharingSummary />
      </Section>
      <RowGroup>
        <ListRow
          icon={UserRound}
          tone="neutral"
          title={`You appear as ${nickname}`}
          onPress={() => router.navigate('/forms/team-up-identity')}
        />
      </RowGroup>
      <Button
        label="Unpair"
        icon={Unlink}
        variant="danger"
        isBusy={unpairMutation.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`Unpair from ${partnerName}?`}
          message={`You each keep your checklist as it is now. Changes that haven’t been delivered yet won’t reach ${partnerName}.`}
          confirmLabel="Unpair phones"
          isDestructive
          onConfirm={confirmUnpair}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </TeamUpFrame>
  );
}
