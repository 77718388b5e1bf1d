import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../services/time/useClockValue';
import { spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import type { Claim } from '../../utils/claims/buildClaim';
import { listBarRows, selectCurrentRow } from '../../utils/claims/dayBars';
import {
  formatClaimTitle,
  formatDateRange,
  getCalculationRoute,
  getClaimRoute,
} from '../../utils/claims/describeClaim';
import { FLAT_MEALS_NOTE } from '../../utils/claims/explainClaim';
import { joinDetails } from '../../utils/text/joinDetails';
import { AppText } from '../ui/AppText';
import { Button, type ButtonAction } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ClaimHeadline } from './ClaimHeadline';
import { DayChart } from './DayChart';

export function FeaturedClaimCard({
  claim,
  staysAction,
}: {
  claim: Claim;
  staysAction: ButtonAction;
}): ReactNode {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const labelParts = [formatClaimTitle(claim), formatDateRange(claim)];
  return (
    <RowGroup>
      <Touchable onPress={() => router.navigate(getClaimRoute(claim))} style={styles.summary}>
        <ClaimHeadline
          claim={claim}
          label={isLargeText ? labelParts.join('\n') : joinDetails(labelParts)}
          trailing={<Icon icon={ChevronRight} color="control" />}
        />
        <DayChart rows={selectCurrentRow(listBarRows(claim.days), today)} />
        {claim.stay.allowance === 'tla' && (
          <AppText variant="secondary" color="textMuted">
            {FLAT_MEALS_NOTE}
          </AppText>
        )}
      </Touchable>
      <View style={styles.actions}>
        <Button
          variant="text"
          label="How it’s calculated"
          onPress={() => router.navigate(getCalculationRoute(claim))}
        />
        <Button variant="text" {...staysAction} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
