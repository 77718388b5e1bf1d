import { router } from 'expo-router';
import Hotel from 'lucide-react-native/icons/hotel';
import type { ReactNode } from 'react';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { useClaimPeriods } from '../../services/claims/claimQueries';
import { buildClaim, type ClaimContext } from '../../utils/claims/buildClaim';
import { listClaimNotices } from '../../utils/claims/claimNotices';
import { selectFeaturedPeriod, type ClaimPeriod } from '../../utils/claims/claimPeriods';
import { listBarRows, selectCurrentRow } from '../../utils/claims/dayBars';
import { formatClaimTitle, formatDateRange, getClaimRoute } from '../../utils/claims/describeClaim';
import { FLAT_MEALS_NOTE } from '../../utils/claims/explainClaim';
import { findRunningStay } from '../../utils/claims/stay';
import { DEFAULT_ALLOWANCES } from '../../utils/claims/stayDraft';
import { listStayNotices } from '../../utils/claims/stayNotices';
import { joinDetails } from '../../utils/text/joinDetails';
import { AppText } from '../ui/AppText';
import { Card, RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { ClaimHeadline } from './ClaimHeadline';
import { DayChart } from './DayChart';
import { NoticeBanners } from './NoticeBanners';
import { ReadyClaimRow } from './ReadyClaimRow';

function AddStayPrompt(): ReactNode {
  const hasAllowance = DEFAULT_ALLOWANCES[useChecklist().household.status] !== 'none';
  return (
    <RowGroup>
      <ListRow
        icon={Hotel}
        title="Add your hotel stay"
        subtitle={`It turns these receipts into ${hasAllowance ? 'a claim' : 'a report'} you can hand in.`}
        onPress={() => router.navigate('/forms/stay')}
      />
    </RowGroup>
  );
}

function FeaturedClaim({ context, period }: { context: ClaimContext; period: ClaimPeriod }): ReactNode {
  const claim = buildClaim(context, period);
  return (
    <>
      <Touchable onPress={() => router.navigate(getClaimRoute(claim))}>
        <Card>
          <ClaimHeadline
            claim={claim}
            label={joinDetails([formatClaimTitle(claim), formatDateRange(claim)])}
          />
          <DayChart rows={selectCurrentRow(listBarRows(claim.days), context.today)} />
          {claim.stay.allowance === 'tla' && (
            <AppText variant="secondary" color="textMuted">
              {FLAT_MEALS_NOTE}
            </AppText>
          )}
        </Card>
      </Touchable>
      <NoticeBanners notices={listClaimNotices(claim)} />
    </>
  );
}

/** The top of the receipt log: the current claim and whatever the user should do next. */
export function ClaimOverview({ context }: { context: ClaimContext }): ReactNode {
  const periods = useClaimPeriods();
  const { rules, stays, today } = context;
  if (stays.length === 0) return <AddStayPrompt />;

  const featuredPeriod = selectFeaturedPeriod(periods, today);
  const currentStay = findRunningStay(stays, today) ?? featuredPeriod?.stay;
  const hasAllowance = stays.some(({ allowance }) => allowance !== 'none');
  return (
    <>
      {featuredPeriod && <FeaturedClaim context={context} period={featuredPeriod} />}
      {currentStay && <NoticeBanners notices={listStayNotices(rules, currentStay, today)} />}
      <RowGroup>
        {periods
          .filter(({ status }) => status === 'ready')
          .map((period) => (
            <ReadyClaimRow key={period.startDate} period={period} />
          ))}
        <ListRow
          icon={Hotel}
          tone="neutral"
          title={hasAllowance ? 'Stays and claims' : 'Stays and reports'}
          onPress={() => router.navigate('/stays')}
        />
      </RowGroup>
    </>
  );
}
