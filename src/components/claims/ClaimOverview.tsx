import { router } from 'expo-router';
import Hotel from 'lucide-react-native/icons/hotel';
import type { ReactNode } from 'react';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { useClaimPeriods } from '../../services/claims/claimQueries';
import { buildClaim, type ClaimContext } from '../../utils/claims/buildClaim';
import { listClaimNotices } from '../../utils/claims/claimNotices';
import { selectFeaturedPeriod } from '../../utils/claims/claimPeriods';
import { findRunningStay } from '../../utils/claims/stay';
import { DEFAULT_ALLOWANCES } from '../../utils/claims/stayDraft';
import { listStayNotices } from '../../utils/claims/stayNotices';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { FeaturedClaimCard } from './FeaturedClaimCard';
import { NoticeBanners } from './NoticeBanners';
import { ReadyClaimRow } from './ReadyClaimRow';

function AddStayPrompt(): ReactNode {
  const hasAllowance = DEFAULT_ALLOWANCES[useHousehold().status] !== 'none';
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

/** The top of the receipt log: the current claim and whatever the user should do next. */
export function ClaimOverview({ context }: { context: ClaimContext }): ReactNode {
  const periods = useClaimPeriods();
  const { rules, stays, today } = context;
  if (stays.length === 0) return <AddStayPrompt />;

  const featuredPeriod = selectFeaturedPeriod(periods, today);
  const featuredClaim = featuredPeriod && buildClaim(context, featuredPeriod);
  const currentStay = findRunningStay(stays, today) ?? featuredPeriod?.stay;
  const readyPeriods = periods.filter(({ status }) => status === 'ready');
  const hasAllowance = stays.some(({ allowance }) => allowance !== 'none');
  const staysAction = {
    label: hasAllowance ? 'Stays and claims' : 'Stays and reports',
    onPress: () => router.navigate('/stays'),
  };
  return (
    <>
      {featuredClaim && <FeaturedClaimCard claim={featuredClaim} staysAction={staysAction} />}
      {currentStay && <NoticeBanners notices={listStayNotices(rules, currentStay, today)} />}
      {featuredClaim && <NoticeBanners notices={listClaimNotices(featuredClaim)} />}
      <RowGroup>
        {readyPeriods.map((period) => (
          <ReadyClaimRow key={period.startDate} period={period} />
        ))}
        {!featuredClaim && (
          <ListRow
            icon={Hotel}
            title={staysAction.label}
            subtitle="Everything is paid"
            onPress={staysAction.onPress}
          />
        )}
      </RowGroup>
    </>
  );
}
