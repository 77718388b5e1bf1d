import { useCallback, useState, type ReactNode } from 'react';
import { useSaveTaskStateMutation } from '../../services/checklist/checklistQueries';
import { useDependencies } from '../../services/dependencies';
import { isBlocked } from '../../utils/checklist/rankTasks';
import type { Task } from '../../utils/checklist/task';
import { formatList } from '../../utils/text/formatList';
import { ConfirmDialog } from '../ui/Dialog';
import { useShowToast } from '../ui/ToastProvider';

type TaskToggle = { toggleTask: (task: Task) => void; blockedTaskDialog: ReactNode };

/**
 * Checks off or reopens a task, asking first if it is blocked. `toggleTask` has a stable identity.
 * Set `offersUndo` where a finished task leaves the list.
 */
export function useTaskToggle({ offersUndo }: { offersUndo: boolean }): TaskToggle {
  const { haptics } = useDependencies();
  const showToast = useShowToast();
  const { mutate: saveTaskState } = useSaveTaskStateMutation();
  const [blockedTask, setBlockedTask] = useState<Task | null>(null);

  const completeTask = useCallback(
    (task: Task) => {
      const undoAction = { label: 'Undo', onPress: () => saveTaskState({ task, state: 'open' }) };
      const offerUndo = (): void => showToast({ message: `Done: ${task.title}`, action: undoAction });
      haptics.playLightImpact();
      saveTaskState({ task, state: 'done' }, { onSuccess: offersUndo ? offerUndo : undefined });
    },
    [haptics, offersUndo, saveTaskState, showToast],
  );

  const toggleTask = useCallback(
    (task: Task) => {
      if (task.state !== 'open') saveTaskState({ task, state: 'open' });
      else if (isBlocked(task)) setBlockedTask(task);
      else completeTask(task);
    },
    [completeTask, saveTaskState],
  );

  const blockedTaskDialog = blockedTask && (
    <ConfirmDialog
      title="Something comes first"
      message={`This task waits for ${formatList(blockedTask.blockerTitles.map((title) => `“${title}”`))}.`}
      confirmLabel="Mark done anyway"
      onConfirm={() => {
        setBlockedTask(null);
        completeTask(blockedTask);
      }}
      onCancel={() => setBlockedTask(null)}
    />
  );
  return { toggleTask, blockedTaskDialog };
}
