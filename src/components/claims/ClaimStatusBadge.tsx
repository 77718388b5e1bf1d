import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useToday } from '../../services/time/useClockValue';
import type { Tone } from '../../theme/colors';
import type { ClaimPeriod, ClaimStatus } from '../../utils/claims/claimPeriods';
import { describeClaimStatus } from '../../utils/claims/describeClaim';
import { Badge } from '../ui/Badge';

const STATUS_TONES: Record<ClaimStatus, Tone> = {
  upcoming: 'neutral',
  running: 'primary',
  ready: 'accent',
  filed: 'warning',
  paid: 'primary',
};

export function ClaimStatusBadge({ period }: { period: ClaimPeriod }): ReactNode {
  const today = useToday();
  const icon = period.status === 'paid' ? Check : undefined;
  return <Badge label={describeClaimStatus(period, today)} tone={STATUS_TONES[period.status]} icon={icon} />;
}
