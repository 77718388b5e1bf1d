import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { spacing } from '../../theme/dimensions';
import { countProgress } from '../../utils/checklist/taskSections';
import { SyncStatusLabel } from '../pairing/SyncStatusLabel';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

export function ChecklistSummary(): ReactNode {
  const { doneCount, totalCount, fraction } = countProgress(useChecklist().tasks);
  return (
    <View style={styles.summary}>
      <View style={styles.labels}>
        <AppText variant="secondary" color="textMuted">
          <AppText variant="secondaryStrong">
            {doneCount} of {totalCount}
          </AppText>{' '}
          done
        </AppText>
        <SyncStatusLabel />
      </View>
      <ProgressBar label="Checklist progress" fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
