import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState, type ReactNode } from 'react';
import { HOME_TASK_COUNT } from '../../config/checklistLimits';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { listDueTasks, listUpcomingTasks } from '../../utils/checklist/rankTasks';
import type { Task } from '../../utils/checklist/task';
import { TaskRow } from '../checklist/TaskRow';
import { useTaskStatusContext } from '../checklist/useTaskStatusContext';
import { useTaskToggle } from '../checklist/useTaskToggle';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** The tasks that are due, or else the next useful ones. */
export function TodayTasks(): ReactNode {
  const { tasks } = useChecklist();
  const statusContext = useTaskStatusContext();
  const { toggleTask, recentlyDoneTaskIds, blockedTaskDialog } = useTaskToggle({ hidesDoneTasks: true });
  const [isExpanded, setIsExpanded] = useState(false);
  // A task that was just checked off is ranked as open, so that it keeps its position.
  const rankedTasks = tasks.map((task): Task =>
    recentlyDoneTaskIds.includes(task.id) ? { ...task, state: 'open' } : task,
  );
  const dueTasks = listDueTasks(rankedTasks, statusContext.today);
  const listedTasks = dueTasks.length > 0 ? dueTasks : listUpcomingTasks(rankedTasks, statusContext.today);

  if (listedTasks.length === 0) {
    return (
      <Section
        title="All done"
        action={{ label: 'Add a task', onPress: () => router.navigate('/forms/task') }}
      >
        <RowGroup>
          <ListRow
            icon={PartyPopper}
            tone="warning"
            title="Alles erledigt!"
            subtitle="Every task on your checklist is taken care of."
          />
        </RowGroup>
      </Section>
    );
  }

  const visibleCount = isExpanded ? Math.max(dueTasks.length, HOME_TASK_COUNT) : HOME_TASK_COUNT;
  const visibleTasks = listedTasks
    .slice(0, visibleCount)
    .flatMap(({ id }) => tasks.filter((task) => task.id === id));
  const hiddenDueCount = dueTasks.length - visibleCount;
  return (
    <Section
      title={dueTasks.length > 0 ? 'Today' : 'Up next'}
      action={
        hiddenDueCount > 0
          ? { label: `${hiddenDueCount} more`, onPress: () => setIsExpanded(true) }
          : { label: 'All tasks', onPress: () => router.navigate('/checklist') }
      }
    >
      <RowGroup>
        {visibleTasks.map((task) => (
          <TaskRow key={task.id} task={task} statusContext={statusContext} onToggle={toggleTask} />
        ))}
      </RowGroup>
      {blockedTaskDialog}
    </Section>
  );
}
