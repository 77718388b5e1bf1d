import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { ClaimStatus } from '../../utils/claims/claimPeriods';
import type { FilingStatus } from '../../utils/claims/stay';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';

type ClaimActionsProps = {
  status: ClaimStatus;
  onSharePdf: () => void;
  onMark: (status: FilingStatus) => void;
};

/** The primary button is the next step: share the PDF, mark the claim filed, then mark it paid. */
export function ClaimActions({ status, onSharePdf, onMark }: ClaimActionsProps): ReactNode {
  if (status === 'filed') {
    return (
      <ButtonPair
        secondary={<Button label="Share PDF" variant="secondary" onPress={onSharePdf} />}
        primary={<Button label="Mark paid" icon={Check} onPress={() => onMark('paid')} />}
      />
    );
  }
  const shareButton = (
    <Button
      label="Share PDF"
      icon={Share}
      variant={status === 'ready' ? 'primary' : 'secondary'}
      onPress={onSharePdf}
    />
  );
  if (status !== 'ready') return shareButton;
  return (
    <ButtonPair
      secondary={<Button label="Mark filed" variant="secondary" onPress={() => onMark('filed')} />}
      primary={shareButton}
    />
  );
}
