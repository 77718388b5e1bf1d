import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coins from 'lucide-react-native/icons/coins';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { formatShortDate } from '../../utils/calendar/formatDate';
import { buildClaim, type Claim, type ClaimContext } from '../../utils/claims/buildClaim';
import { listClaimPeriods } from '../../utils/claims/claimPeriods';
import {
  ALLOWANCE_TERMS,
  describeClaimAmount,
  formatClaimTitle,
  formatDateRange,
  getClaimRoute,
} from '../../utils/claims/describeClaim';
import { describeRates, describeStayLength } from '../../utils/claims/describeStay';
import { STAY_TYPE_LABELS, type Stay } from '../../utils/claims/stay';
import { listStayNotices } from '../../utils/claims/stayNotices';
import { joinDetails } from '../../utils/text/joinDetails';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ClaimStatusBadge } from './ClaimStatusBadge';
import { NoticeBanners } from './NoticeBanners';
import { OccupancyRows } from './OccupancyRows';

function ClaimRow({ claim }: { claim: Claim }): ReactNode {
  const { amount, caption } = describeClaimAmount(claim);
  const amountLine = claim.status === 'upcoming' ? '' : `\n${amount} ${caption}`;
  return (
    <ListRow
      title={formatClaimTitle(claim)}
      subtitle={formatDateRange(claim) + amountLine}
      value={<ClaimStatusBadge period={claim} />}
      onPress={() => router.navigate(getClaimRoute(claim))}
    />
  );
}

export function StaySection({ context, stay }: { context: ClaimContext; stay: Stay }): ReactNode {
  const { rules, today } = context;
  const stayFormRoute = `/forms/stay?stayId=${stay.id}`;
  const rateChangeRoute = `/forms/rate-change?stayId=${stay.id}`;
  return (
    <Section
      title={joinDetails([ALLOWANCE_TERMS[stay.allowance].stayName, STAY_TYPE_LABELS[stay.stayType]])}
      action={{ label: 'Edit stay', onPress: () => router.navigate(stayFormRoute) }}
    >
      <NoticeBanners notices={listStayNotices(rules, stay, today)} />
      <RowGroup>
        {listClaimPeriods(rules, stay, today).map((period) => (
          <ClaimRow key={period.claimNumber} claim={buildClaim(context, period)} />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={CalendarRange}
          title={stay.allowance === 'none' ? 'Check-out' : 'Check-out and extension'}
          subtitle={describeStayLength(stay, today)}
          onPress={() => router.navigate(`${stayFormRoute}&part=length`)}
        />
        <ListRow
          icon={Coins}
          title="Rates at check-in"
          subtitle={describeRates(stay.rates)}
          onPress={() => router.navigate(`${stayFormRoute}&part=rates`)}
        />
        {stay.rateChanges.map((change) => (
          <ListRow
            key={change.startDate}
            icon={Coins}
            title={`Rates from ${formatShortDate(change.startDate, today)}`}
            subtitle={describeRates(change)}
            onPress={() => router.navigate(`${rateChangeRoute}&startDate=${change.startDate}`)}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="neutral"
          title="Add a rate change"
          subtitle="Rates can change from month to month"
          onPress={() => router.navigate(rateChangeRoute)}
        />
      </RowGroup>
      <OccupancyRows stay={stay} today={today} />
    </Section>
  );
}
