import type { ReactNode } from 'react';
import { MAX_TASK_TITLE_LENGTH } from '../../config/checklistLimits';
import { useChecklist, useSaveCustomTaskMutation } from '../../services/checklist/checklistQueries';
import { useDependencies } from '../../services/dependencies';
import type { CustomTask } from '../../utils/checklist/entryValues';
import { ASSIGNEE_LABELS } from '../../utils/checklist/task';
import { ChoiceField } from '../ui/form/ChoiceField';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerField } from '../ui/form/PickerField';
import { TextField } from '../ui/form/TextField';
import { useSheetForm, type FormErrors } from '../ui/form/useSheetForm';
import { createOptions } from '../ui/options';
import { ClosedDayBanner } from './ClosedDayBanner';
import { TABLE_FULL_MESSAGE } from './tableFullMessage';

const ASSIGNEE_OPTIONS = createOptions(ASSIGNEE_LABELS);

function validateCustomTask({ title }: CustomTask): FormErrors<CustomTask> {
  const titleLength = title.trim().length;
  if (titleLength === 0) return { title: 'Say what needs doing.' };
  if (titleLength > MAX_TASK_TITLE_LENGTH)
    return { title: `Keep it to ${MAX_TASK_TITLE_LENGTH} characters. Details can go in the task’s notes.` };
  return {};
}

/** Edits the user's own task `taskId`, or adds a new one if there is no such task. */
export function CustomTaskFormScreen({ taskId }: { taskId?: string }): ReactNode {
  const { randomSource } = useDependencies();
  const task = useChecklist().tasks.find(({ id, template }) => id === taskId && template === null);
  const saveCustomTaskMutation = useSaveCustomTaskMutation();
  const form = useSheetForm<CustomTask>({
    initialValues: {
      title: task?.title ?? '',
      dueDate: task?.dueDate ?? null,
      assignee: task?.assignee ?? 'any',
    },
    validate: validateCustomTask,
    async onSave(values) {
      const result = await saveCustomTaskMutation.mutateAsync({
        taskId: task?.id ?? randomSource.createUuid(),
        definition: { ...values, title: values.title.trim() },
      });
      if (result === 'tableFull') return { title: TABLE_FULL_MESSAGE };
    },
  });
  return (
    <FormSheet form={form} title={task ? 'Edit task' : 'New task'}>
      <TextField
        label="Task"
        placeholder="Return the library books"
        autoFocus={!task}
        {...form.getControlProps('title')}
      />
      <PickerField
        mode="date"
        label="Due date"
        hint="Optional."
        onClear={() => form.updateValues({ dueDate: null })}
        {...form.getControlProps('dueDate')}
      />
      {form.values.dueDate !== null && <ClosedDayBanner dueDate={form.values.dueDate} />}
      <ChoiceField label="Who does it?" options={ASSIGNEE_OPTIONS} {...form.getControlProps('assignee')} />
    </FormSheet>
  );
}
