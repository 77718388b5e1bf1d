import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useDatabaseStatus } from '../../services/database/useDatabaseStatus';
import { usePartnerQuery } from '../../services/pairing/pairingQueries';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

type DataLossDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

function UnpairWarning(): ReactNode {
  const partner = usePartnerQuery();
  if (!partner) return null;
  return (
    <Banner
      icon={Users}
      title="This also ends Team Up."
      message={`${partner.name} will be told and keeps the checklist.`}
    />
  );
}

/** Confirms a wipe or a restore. Both discard the current data and end the pairing. */
export function DataLossDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: DataLossDialogProps): ReactNode {
  const isDatabaseReady = useDatabaseStatus() === 'ready';
  return (
    <Dialog title={title} message={message} onDismiss={onClose}>
      {isDatabaseReady && <UnpairWarning />}
      <Button
        label={confirmLabel}
        variant="danger"
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
