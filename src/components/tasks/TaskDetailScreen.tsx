import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { ASSIGNEE_LABELS } from '../../utils/checklist/task';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { DeferredContent } from '../ui/DeferredContent';
import { DetailHeader } from '../ui/Headers';
import { ListItem } from '../ui/ListItem';
import { MarkdownBody } from '../ui/MarkdownBody';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SourceNote } from '../ui/SourceNote';
import { CustomTaskActions } from './CustomTaskActions';
import { TaskActions } from './TaskActions';
import { TaskDates } from './TaskDates';
import { TaskLetters } from './TaskLetters';
import { TaskLinkSection } from './TaskLinkSection';
import { TaskNotes } from './TaskNotes';
import { TaskResources } from './TaskResources';
import { TaskStateBanner } from './TaskStateBanner';

export function TaskDetailScreen({ taskId }: { taskId: string }): ReactNode {
  const { tasks } = useChecklist();
  const task = tasks.find(({ id }) => id === taskId);
  if (!task)
    return (
      <NotFoundScreen
        title="That task isn’t on your checklist"
        message="It was deleted, or it belongs to another phase or status."
      />
    );

  const { template } = task;
  return (
    <Screen
      header={<DetailHeader actions={!template && <CustomTaskActions task={task} />} />}
      footer={<TaskActions task={task} />}
    >
      <BadgeRow>
        <Badge tone="primary" label={template?.topic ?? 'Your own task'} />
        {task.assignee !== 'any' && <Badge label={ASSIGNEE_LABELS[task.assignee]} />}
        {template?.isDeadline && <Badge tone="accent" icon={AlarmClock} label="Deadline" />}
      </BadgeRow>
      <AppText role="heading" variant="title">
        {task.title}
      </AppText>
      <TaskStateBanner task={task} />
      <TaskDates task={task} />
      <TaskLetters taskId={task.id} />
      {template?.offeredDays !== undefined && (
        <Banner icon={CalendarClock} tone="primary" title="When:" message={template.offeredDays} />
      )}
      {template && <MarkdownBody markdown={template.body} />}
      <DeferredContent>
        {template && template.bring.length > 0 && (
          <Section title="What to bring">
            <Card>
              {template.bring.map((item) => (
                <ListItem key={item}>
                  <AppText>{item}</AppText>
                </ListItem>
              ))}
            </Card>
          </Section>
        )}
        <TaskResources task={task} />
        <TaskLinkSection
          title="Waits for"
          tasks={tasks.filter(({ id }) => task.dependencyIds.includes(id))}
        />
        <TaskLinkSection
          title="Unlocks"
          tasks={tasks.filter(({ dependencyIds }) => dependencyIds.includes(task.id))}
        />
        <TaskNotes taskId={task.id} />
        {template && <SourceNote sourceIds={template.sourceIds} />}
      </DeferredContent>
    </Screen>
  );
}
