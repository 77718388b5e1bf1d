import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import type { TaskState } from '../../utils/checklist/entryValues';
import type { Task } from '../../utils/checklist/task';
import { isOpenForAnyone } from '../../utils/checklist/taskProgress';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const STATE_LABELS: Record<TaskState, string> = { open: 'Still open', done: 'Done', na: 'Doesn’t apply' };

/** A titled list of links to `tasks`. Renders nothing without tasks. */
export function TaskLinkSection({ title, tasks }: { title: string; tasks: readonly Task[] }): ReactNode {
  if (tasks.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {tasks.map((task) => {
          const isOpen = isOpenForAnyone(task);
          return (
            <ListRow
              key={task.id}
              icon={isOpen ? Circle : CircleCheckBig}
              tone={isOpen ? 'neutral' : 'primary'}
              title={task.title}
              subtitle={STATE_LABELS[isOpen ? 'open' : task.state]}
              onPress={() => router.push(`/tasks/${task.id}`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
