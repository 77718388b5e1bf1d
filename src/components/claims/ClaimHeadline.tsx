import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import type { Claim } from '../../utils/claims/buildClaim';
import { describeClaimAmount, isEstimateForOnePerson } from '../../utils/claims/describeClaim';
import { AppText } from '../ui/AppText';
import { ClaimStatusBadge } from './ClaimStatusBadge';

type ClaimHeadlineProps = { claim: Claim; label: string; trailing?: ReactNode };

export function ClaimHeadline({ claim, label, trailing }: ClaimHeadlineProps): ReactNode {
  const { amount, caption, euroNote } = describeClaimAmount(claim);
  return (
    <View>
      <View style={[styles.row, styles.labelRow]}>
        <AppText variant="secondaryStrong" color="textMuted" style={styles.text}>
          {label}
        </AppText>
        <ClaimStatusBadge period={claim} />
      </View>
      <View style={styles.amountLine}>
        <View style={[styles.row, styles.amount]}>
          <AppText variant="figure" style={styles.text}>
            {amount}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {isEstimateForOnePerson(claim) ? `${caption} for one person` : caption}
          </AppText>
        </View>
        {trailing}
      </View>
      {euroNote !== null && (
        <AppText variant="secondary" color="textMuted">
          {euroNote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  labelRow: { alignItems: 'center', justifyContent: 'space-between', rowGap: spacing.xs },
  amountLine: { flexDirection: 'row', alignItems: 'center' },
  amount: { flex: 1 },
  text: { flexShrink: 1 },
});
