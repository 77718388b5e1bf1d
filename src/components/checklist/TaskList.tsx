import { router } from 'expo-router';
import Castle from 'lucide-react-native/icons/castle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { useProfileQuery } from '../../services/profile/profileQueries';
import type { Task } from '../../utils/checklist/task';
import { isOpenForAnyone } from '../../utils/checklist/taskProgress';
import {
  countProgress,
  groupTasksBySection,
  matchesFilter,
  type TaskFilter,
  type TaskGroup,
} from '../../utils/checklist/taskSections';
import { AppText } from '../ui/AppText';
import { CardList, type CardListSection } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/Section';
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

function CollapsedGroupRow({ group, onPress }: { group: TaskGroup; onPress: () => void }): ReactNode {
  const { doneCount } = countProgress(group.tasks);
  return (
    <ListRow
      icon={CircleCheckBig}
      title={group.title}
      value={
        <AppText variant="secondary" color="textMuted">
          {doneCount > 1 ? `All ${doneCount} done` : 'Done'}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

type TaskListProps = { filter: TaskFilter; header: ReactElement };
type TaskSectionsProps = TaskListProps & {
  recentlyDoneTaskIds: readonly string[];
  onToggle: (task: Task) => Promise<void>;
};

/** Memoized, so that the pending and success states of a check-off do not render the list again. */
const TaskSections = memo(function TaskSections({
  filter,
  header,
  recentlyDoneTaskIds,
  onToggle,
}: TaskSectionsProps): ReactNode {
  const { tasks } = useChecklist();
  const { taskSections } = useContent();
  const role = useProfileQuery()?.role ?? null;
  const statusContext = useTaskStatusContext();
  // A group that starts with open tasks stays expanded, so its last check-off causes no layout shift.
  const [expandedGroupIds, setExpandedGroupIds] = useState(
    () => new Set(tasks.filter(isOpenForAnyone).map((task) => task.sectionId)),
  );

  function createSection(group: TaskGroup): CardListSection<Task | TaskGroup> {
    const visibleTasks = group.tasks.filter(
      (task) => matchesFilter(task, filter, role) || recentlyDoneTaskIds.includes(task.id),
    );
    const isCollapsed = !expandedGroupIds.has(group.id) && !group.tasks.some(isOpenForAnyone);
    if (isCollapsed && visibleTasks.length > 0) return { items: [group] };
    const { doneCount, totalCount } = countProgress(group.tasks);
    return {
      title: group.title,
      titleElement: <SectionHeader title={group.title} detail={`${doneCount} of ${totalCount}`} />,
      items: visibleTasks,
    };
  }

  const renderRow = useCallback(
    (item: Task | TaskGroup) =>
      'tasks' in item ? (
        <CollapsedGroupRow
          group={item}
          onPress={() => setExpandedGroupIds((groupIds) => new Set([...groupIds, item.id]))}
        />
      ) : (
        <TaskRow task={item} statusContext={statusContext} onToggle={onToggle} />
      ),
    [statusContext, onToggle],
  );

  return (
    <CardList
      sections={groupTasksBySection(tasks, taskSections).map(createSection)}
      getKey={(item) => ('tasks' in item ? `group:${item.id}` : item.id)}
      renderRow={renderRow}
      initialCellCount={10}
      header={header}
      emptyState={<EmptyTaskList />}
    />
  );
});

export function TaskList({ filter, header }: TaskListProps): ReactNode {
  const { toggleTask, recentlyDoneTaskIds, blockedTaskDialog } = useTaskToggle({
    hidesDoneTasks: filter === 'open',
  });
  return (
    <>
      <TaskSections
        filter={filter}
        header={header}
        recentlyDoneTaskIds={recentlyDoneTaskIds}
        onToggle={toggleTask}
      />
      {blockedTaskDialog}
    </>
  );
}
