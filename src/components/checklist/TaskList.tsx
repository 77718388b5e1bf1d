import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Castle from 'lucide-react-native/icons/castle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { useProfileQuery } from '../../services/profile/profileQueries';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import type { Task } from '../../utils/checklist/task';
import { isOpenForAnyone } from '../../utils/checklist/taskProgress';
import { groupTasksBySection, matchesFilter, type TaskFilter } from '../../utils/checklist/taskSections';
import { AppText } from '../ui/AppText';
import { CardCell, RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/Section';
import { listSectionItems, type ChecklistItem } from './checklistItems';
import { TaskRow } from './TaskRow';
import { useTaskStatusContext } from './useTaskStatusContext';
import { useTaskToggle } from './useTaskToggle';

function EmptyTaskList(): ReactNode {
  return (
    <EmptyState
      icons={[Castle, CircleCheckBig, PartyPopper]}
      title="Nothing left here"
      message="Every task in this view is taken care of."
      action={{ label: 'Add your own task', icon: Plus, onPress: () => router.navigate('/forms/task') }}
    />
  );
}

type TaskListProps = { filter: TaskFilter; header: ReactElement };

/** Memoized, so that the pending and success states of a check-off do not render the list again. */
const TaskSections = memo(function TaskSections({
  filter,
  header,
  onToggle,
}: TaskListProps & { onToggle: (task: Task) => void }): ReactNode {
  const { tasks } = useChecklist();
  const { taskSections } = useContent();
  const role = useProfileQuery()?.role ?? null;
  const statusContext = useTaskStatusContext();
  // Sections that start unfinished stay expanded, so the last check-off does not collapse one under the thumb.
  const [expandedSectionIds, setExpandedSectionIds] = useState(
    () => new Set(tasks.filter(isOpenForAnyone).map((task) => task.sectionId)),
  );

  const isTaskVisible = (task: Task): boolean => matchesFilter(task, filter, role);
  const items = groupTasksBySection(tasks, taskSections).flatMap((group) =>
    listSectionItems(group, isTaskVisible, expandedSectionIds.has(group.id)),
  );

  function renderItem({ item }: { item: ChecklistItem }): ReactElement {
    if (item.type === 'task') {
      return (
        <CardCell isFirst={item.isFirst} isLast={item.isLast}>
          <TaskRow task={item.task} statusContext={statusContext} onToggle={onToggle} />
        </CardCell>
      );
    }
    return (
      <View style={styles.section}>
        {item.type === 'header' ? (
          <SectionHeader title={item.title} detail={item.detail} />
        ) : (
          <RowGroup>
            <ListRow
              icon={CircleCheckBig}
              title={item.title}
              value={
                <AppText variant="secondary" color="textMuted">
                  {item.detail}
                </AppText>
              }
              onPress={() => setExpandedSectionIds(new Set([...expandedSectionIds, item.sectionId]))}
            />
          </RowGroup>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={EmptyTaskList}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
});

export function TaskList({ filter, header }: TaskListProps): ReactNode {
  const { toggleTask, blockedTaskDialog } = useTaskToggle({ offersUndo: filter === 'open' });
  return (
    <>
      <TaskSections filter={filter} header={header} onToggle={toggleTask} />
      {blockedTaskDialog}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
  section: { paddingTop: spacing.md },
});
