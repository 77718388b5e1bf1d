import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { useChecklist, useCompleteCatchUpMutation } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import type { Task } from '../../utils/checklist/task';
import { groupTasksBySection, listCatchUpTasks } from '../../utils/checklist/taskSections';
import { formatCount } from '../../utils/text/formatCount';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { EmptyState } from '../ui/EmptyState';
import { FormSheet } from '../ui/form/FormSheet';
import { useSheetForm } from '../ui/form/useSheetForm';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

export function CatchUpScreen(): ReactNode {
  const catchUpTasks = listCatchUpTasks(useChecklist().tasks);
  const { taskSections } = useContent();
  const completeCatchUpMutation = useCompleteCatchUpMutation();
  const form = useSheetForm<{ selectedIds: string[] }>({
    initialValues: { selectedIds: [] },
    onSave: ({ selectedIds }) =>
      completeCatchUpMutation.mutateAsync(catchUpTasks.filter((task) => selectedIds.includes(task.id))),
  });
  const { selectedIds } = form.values;
  const isSelected = (task: Task): boolean => selectedIds.includes(task.id);

  function toggleTasks(tasks: Task[]): void {
    const taskIds = tasks.map((task) => task.id);
    const otherIds = selectedIds.filter((id) => !taskIds.includes(id));
    form.updateValues({ selectedIds: tasks.every(isSelected) ? otherIds : [...otherIds, ...taskIds] });
  }

  if (catchUpTasks.length === 0) {
    return (
      <FormSheet form={form} title="Catch up" submitLabel="Done">
        <EmptyState
          icons={[AlarmClock, CircleCheckBig, Calendar]}
          title="You’re caught up"
          message="No earlier task is still open."
        />
      </FormSheet>
    );
  }

  return (
    <FormSheet
      form={form}
      title="Catch up"
      submitLabel={
        selectedIds.length > 0 ? `Mark ${formatCount(selectedIds.length, 'task')} done` : 'None of these yet'
      }
    >
      <AppText role="heading" variant="title">
        What’s already done?
      </AppText>
      <AppText color="textMuted">
        These usually come earlier in a move. Check what’s behind you, and the rest is spread over the coming
        days. Deadlines don’t move.
      </AppText>
      {groupTasksBySection(catchUpTasks, taskSections).map(({ id, title, tasks }) => (
        <Section
          key={id}
          title={title}
          action={{
            label: tasks.every(isSelected) ? 'Clear' : 'Select all',
            onPress: () => toggleTasks(tasks),
          }}
        >
          <RowGroup>
            {tasks.map((task) => (
              <Touchable
                key={task.id}
                role="checkbox"
                aria-label={task.title}
                aria-checked={isSelected(task)}
                onPress={() => toggleTasks([task])}
              >
                <ListRow
                  title={task.title}
                  subtitle={task.deadlineDate && 'Has a deadline'}
                  trailing={<CheckMark isChecked={isSelected(task)} />}
                />
              </Touchable>
            ))}
          </RowGroup>
        </Section>
      ))}
    </FormSheet>
  );
}
