import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import type { TaskFilter } from '../../utils/checklist/taskSections';
import { TabHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { createOptions } from '../ui/options';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ChecklistSummary } from './ChecklistSummary';
import { MineFilterNote } from './MineFilterNote';
import { TaskList } from './TaskList';

const FILTER_OPTIONS = createOptions<TaskFilter>({ all: 'All', mine: 'Mine', open: 'Open' });

export function ChecklistScreen(): ReactNode {
  const [filter, setFilter] = useState<TaskFilter>('all');
  return (
    <Screen
      presentation="tab"
      isScrollable={false}
      header={
        <TabHeader
          title="Checklist"
          actions={
            <>
              <IconButton icon={Search} label="Search" onPress={() => router.navigate('/search')} />
              <IconButton icon={Plus} label="Add a task" onPress={() => router.navigate('/forms/task')} />
            </>
          }
        />
      }
    >
      <TaskList
        filter={filter}
        header={
          <View style={styles.listHeader}>
            <ChecklistSummary />
            <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
            {filter === 'mine' && <MineFilterNote />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.md, paddingBottom: spacing.md } });
