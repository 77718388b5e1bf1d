import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { exportBudgetCsv } from '../../services/budget/exportBudgetCsv';
import { useBudgetItems } from '../../services/budget/useBudgetItems';
import { useStaysQuery } from '../../services/claims/stayQueries';
import { useDependencies } from '../../services/dependencies';
import { exportReceiptsZip } from '../../services/receipts/exportReceiptsZip';
import { useReceiptsQuery } from '../../services/receipts/receiptQueries';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { groupEntriesByDate } from '../../utils/receipts/receiptEntries';
import { BudgetList } from '../budget/BudgetList';
import { EmptyBudget } from '../budget/EmptyBudget';
import { EmptyReceiptLog } from '../receipts/EmptyReceiptLog';
import { ReceiptLog } from '../receipts/ReceiptLog';
import { FloatingButton } from '../ui/FloatingButton';
import { TabHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { createOptions } from '../ui/options';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ExportProgress } from './ExportProgress';
import { useFileExport } from './useFileExport';

type MoneySection = 'budget' | 'receipts';

const SECTION_OPTIONS = createOptions<MoneySection>({ budget: 'Budget', receipts: 'Receipts' });

const SECTIONS = {
  budget: { List: BudgetList, Empty: EmptyBudget, addLabel: 'Add expense', addRoute: '/forms/expense' },
  receipts: { List: ReceiptLog, Empty: EmptyReceiptLog, addLabel: 'Add receipt', addRoute: '/forms/receipt' },
};

export const MoneyScreen = memo(function MoneyScreen({ section }: { section: MoneySection }): ReactNode {
  const { fileStore } = useDependencies();
  const budgetItems = useBudgetItems();
  const receipts = useReceiptsQuery();
  const stays = useStaysQuery();
  const { progressPercent, failureDialog, startExport } = useFileExport();
  const { List, Empty, addLabel, addRoute } = SECTIONS[section];
  const hasRecords = (section === 'budget' ? budgetItems : receipts).length > 0;
  const hasList = hasRecords || (section === 'receipts' && stays.length > 0);

  function exportSection(): void {
    if (section === 'budget') return startExport(() => exportBudgetCsv(fileStore, budgetItems));
    const entries = [...groupEntriesByDate(receipts).values()].flat();
    startExport((onProgress) => exportReceiptsZip(fileStore, 'Receipts', entries, onProgress));
  }

  const addButton = hasList && (
    <FloatingButton label={addLabel} icon={Plus} onPress={() => router.navigate(addRoute)} />
  );
  return (
    <Screen
      presentation="tab"
      isScrollable={!hasList}
      header={
        <>
          <TabHeader
            title="Money"
            actions={
              hasRecords && <IconButton icon={Share} label={`Export ${section}`} onPress={exportSection} />
            }
          />
          <View style={styles.sections}>
            <SegmentedControl
              options={SECTION_OPTIONS}
              value={section}
              onChange={(value) => router.setParams({ section: value })}
            />
          </View>
        </>
      }
      floatingAction={progressPercent === null ? addButton : <ExportProgress percent={progressPercent} />}
    >
      {hasList ? <List /> : <Empty />}
      {failureDialog}
    </Screen>
  );
});

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});
