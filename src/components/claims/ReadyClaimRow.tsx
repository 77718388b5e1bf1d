import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import type { ClaimPeriod } from '../../utils/claims/claimPeriods';
import { describeReadyClaim, formatDateRange, getClaimRoute } from '../../utils/claims/describeClaim';
import { ListRow } from '../ui/ListRow';

export function ReadyClaimRow({ period }: { period: ClaimPeriod }): ReactNode {
  return (
    <ListRow
      icon={FileCheck}
      tone="accent"
      title={describeReadyClaim(period)}
      subtitle={formatDateRange(period)}
      onPress={() => router.navigate(getClaimRoute(period))}
    />
  );
}
