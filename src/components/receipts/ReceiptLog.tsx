import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useClaimContext } from '../../services/claims/claimQueries';
import { useDependencies } from '../../services/dependencies';
import { hasMissingPhoto } from '../../services/receipts/photoStorage';
import { spacing } from '../../theme/dimensions';
import { describeEntry } from '../../utils/receipts/describeReceipt';
import type { ReceiptEntry } from '../../utils/receipts/receiptEntries';
import { BackupSuggestion } from '../backup/BackupSuggestion';
import { ClaimOverview } from '../claims/ClaimOverview';
import { DayList } from '../money/DayList';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ReceiptRow } from './ReceiptRow';

/** More future days than this, as from a prepaid hotel bill, would push today off the screen. */
const MAX_EXPANDED_FUTURE_DAY_COUNT = 3;

function EntryRow({ entry }: { entry: ReceiptEntry }): ReactNode {
  const { fileStore } = useDependencies();
  const { receipt, amountCents } = entry;
  const isPhotoMissing = useMemo(() => hasMissingPhoto(fileStore, receipt), [fileStore, receipt]);
  return (
    <ReceiptRow receipt={receipt} amountCents={amountCents} subtitle={describeEntry(entry, isPhotoMissing)} />
  );
}

function renderEntryRow(entry: ReceiptEntry): ReactNode {
  return <EntryRow entry={entry} />;
}

export function ReceiptLog(): ReactNode {
  const context = useClaimContext();
  const { entriesByDate, today } = context;
  const [isFutureExpanded, setIsFutureExpanded] = useState(false);
  const allDays = useMemo(() => [...entriesByDate].reverse(), [entriesByDate]);
  const elapsedDays = useMemo(() => allDays.filter(([date]) => date <= today), [allDays, today]);
  const futureDayCount = allDays.length - elapsedDays.length;
  const isFutureCollapsed =
    !isFutureExpanded && elapsedDays.length > 0 && futureDayCount > MAX_EXPANDED_FUTURE_DAY_COUNT;
  return (
    <DayList
      days={isFutureCollapsed ? elapsedDays : allDays}
      header={
        <>
          <ClaimOverview context={context} />
          <BackupSuggestion />
          {isFutureCollapsed && (
            <Button
              variant="text"
              label={`Show ${futureDayCount} days ahead`}
              onPress={() => setIsFutureExpanded(true)}
            />
          )}
          {allDays.length === 0 && (
            <AppText color="textMuted" isCentered style={styles.emptyMessage}>
              No receipts yet. Add the first when you pay.
            </AppText>
          )}
        </>
      }
      getKey={({ receipt, nightIndex }) => `${receipt.id}-${nightIndex}`}
      renderRow={renderEntryRow}
    />
  );
}

const styles = StyleSheet.create({ emptyMessage: { marginTop: spacing.xl } });
