import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useSaveTaskStateMutation } from '../../services/checklist/checklistQueries';
import type { Task } from '../../utils/checklist/task';
import { useTaskToggle } from '../checklist/useTaskToggle';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';

export function TaskActions({ task }: { task: Task }): ReactNode {
  const { toggleTask, blockedTaskDialog } = useTaskToggle({ hidesDoneTasks: false });
  const saveTaskStateMutation = useSaveTaskStateMutation();
  if (task.state !== 'open')
    return (
      <Button label="Reopen task" icon={Undo2} variant="secondary" onPress={() => void toggleTask(task)} />
    );
  return (
    <>
      <ButtonPair
        secondary={
          <Button
            label="Doesn’t apply"
            variant="secondary"
            onPress={() => saveTaskStateMutation.mutate({ task, state: 'na' })}
          />
        }
        primary={<Button label="Mark done" icon={Check} onPress={() => void toggleTask(task)} />}
      />
      {blockedTaskDialog}
    </>
  );
}
