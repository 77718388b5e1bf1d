import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useClaim, type ClaimReference } from '../../services/claims/claimQueries';
import { useContent } from '../../services/content/contentQueries';
import { formatMediumDate } from '../../utils/calendar/formatDate';
import { listReportedDays, type Claim } from '../../utils/claims/buildClaim';
import { formatClaimTitle, formatDateRange } from '../../utils/claims/describeClaim';
import {
  explainDay,
  explainMethod,
  explainWholePeriod,
  listCalculationSteps,
} from '../../utils/claims/explainClaim';
import { formatDollars } from '../../utils/money/formatMoney';
import { AmountText } from '../money/AmountText';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card, RowGroup } from '../ui/Card';
import { DeferredContent } from '../ui/DeferredContent';
import { DetailHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SourceNote } from '../ui/SourceNote';
import { BulletCard } from './BulletCard';
import { ClaimHeadline } from './ClaimHeadline';

function DayResults({ claim }: { claim: Claim }): ReactNode {
  const days = listReportedDays(claim);
  const wholePeriodNote = explainWholePeriod(claim);
  if (days.length === 0) return null;
  return (
    <Section title="Day by day">
      <RowGroup>
        {days.map((day) => (
          <ListRow
            key={day.date}
            title={formatMediumDate(day.date)}
            subtitle={explainDay(claim.stay.allowance, day)}
            value={day.estimate && <AmountText>{formatDollars(day.estimate.allowedCents)}</AmountText>}
          />
        ))}
      </RowGroup>
      {wholePeriodNote !== null && <Banner icon={Info} tone="neutral" message={wholePeriodNote} />}
    </Section>
  );
}

export function CalculationScreen(reference: ClaimReference): ReactNode {
  const { allowanceRules } = useContent();
  const claim = useClaim(reference);
  if (!claim) return <NotFoundScreen />;
  const { notes, sourceIds } = allowanceRules[claim.stay.allowance];
  return (
    <Screen header={<DetailHeader title="How it’s calculated" />}>
      <Card>
        <ClaimHeadline claim={claim} label={formatClaimTitle(claim)} />
        <AppText>{explainMethod(claim.stay)}</AppText>
      </Card>
      {listCalculationSteps(allowanceRules, claim).map((step) => (
        <Section key={step.startDate} title={formatDateRange(step)}>
          <RowGroup>
            {step.lines.map(({ label, formula, result }) => (
              <ListRow
                key={label}
                title={label}
                subtitle={formula}
                value={<AmountText>{result}</AmountText>}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <DeferredContent>
        <DayResults claim={claim} />
        <Section title="Good to know">
          <BulletCard texts={notes} />
        </Section>
        <SourceNote sourceIds={sourceIds} />
      </DeferredContent>
    </Screen>
  );
}
