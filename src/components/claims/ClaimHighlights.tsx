import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { useClaimPeriods } from '../../services/claims/claimQueries';
import { useStaysQuery } from '../../services/claims/stayQueries';
import { useContent } from '../../services/content/contentQueries';
import { useToday } from '../../services/time/useClockValue';
import { ALLOWANCE_TERMS, describeStayProgress } from '../../utils/claims/describeClaim';
import { findRunningStay } from '../../utils/claims/stay';
import { isInArrivalAllowancePeriod } from '../../utils/claims/stayDraft';
import { listStayNotices } from '../../utils/claims/stayNotices';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { NoticeBanners } from './NoticeBanners';
import { ReadyClaimRow } from './ReadyClaimRow';

/** Home's section for a running stay and the claims that are ready to file. */
export function ClaimHighlights(): ReactNode {
  const { allowanceRules } = useContent();
  const today = useToday();
  const household = useHousehold();
  const stays = useStaysQuery();
  const runningStay = findRunningStay(stays, today);
  const readyPeriods = useClaimPeriods().filter(({ status }) => status === 'ready');
  const isStayMissing = stays.length === 0 && isInArrivalAllowancePeriod(allowanceRules, household, today);
  if (!isStayMissing && !runningStay && readyPeriods.length === 0) return null;
  return (
    <Section
      title="Your stay"
      action={runningStay && { label: 'Log a receipt', onPress: () => router.navigate('/forms/receipt') }}
    >
      <RowGroup>
        {isStayMissing && (
          <ListRow
            icon={BedDouble}
            title="In a hotel? Add your stay"
            subtitle="We count the days and build your claims."
            onPress={() => router.navigate('/forms/stay')}
          />
        )}
        {runningStay && (
          <ListRow
            icon={BedDouble}
            title={describeStayProgress(runningStay, today)}
            subtitle={ALLOWANCE_TERMS[runningStay.allowance].fullName}
            onPress={() => router.navigate('/money?section=receipts')}
          />
        )}
        {readyPeriods.map((period) => (
          <ReadyClaimRow key={period.startDate} period={period} />
        ))}
      </RowGroup>
      {runningStay && <NoticeBanners notices={listStayNotices(allowanceRules, runningStay, today)} />}
    </Section>
  );
}
