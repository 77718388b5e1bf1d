import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useSaveTaskStateMutation } from '../../services/checklist/checklistQueries';
import { useDependencies } from '../../services/dependencies';
import { isBlocked } from '../../utils/checklist/rankTasks';
import type { Task } from '../../utils/checklist/task';
import { formatList } from '../../utils/text/formatList';
import { ConfirmDialog } from '../ui/Dialog';
import { useShowToast } from '../ui/ToastProvider';

/** Long enough to see the check mark, and for a double tap not to hit the next task. */
const REMOVAL_DELAY_MS = 700;

type TaskToggle = {
  /** Has a stable identity. Resolves once the stored state is on screen, also after a failed write. */
  toggleTask: (task: Task) => Promise<void>;
  /** The tasks that the list keeps showing although they are done. */
  recentlyDoneTaskIds: readonly string[];
  blockedTaskDialog: ReactNode;
};

/** Resolves after the next frame is drawn. */
function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/**
 * Checks off or reopens a task, asking first if it is blocked. Set `hidesDoneTasks` where a finished task leaves
 * the list: it then leaves after a delay, and a toast offers Undo.
 */
export function useTaskToggle({ hidesDoneTasks }: { hidesDoneTasks: boolean }): TaskToggle {
  const { haptics } = useDependencies();
  const showToast = useShowToast();
  const { mutateAsync } = useSaveTaskStateMutation();
  const [blockedTask, setBlockedTask] = useState<Task | null>(null);
  const [recentlyDoneTaskIds, setRecentlyDoneTaskIds] = useState<string[]>([]);

  useEffect(() => {
    if (recentlyDoneTaskIds.length === 0) return;
    const timer = setTimeout(() => setRecentlyDoneTaskIds([]), REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [recentlyDoneTaskIds]);

  const saveState = useCallback(
    async (task: Task, state: Task['state'], onSaved?: () => void) => {
      await waitForNextFrame(); // The write is synchronous, and would delay the frame that shows the tap.
      // The query client tells the user about a rejected mutation.
      await mutateAsync({ task, state }).then(onSaved, () => {});
      await waitForNextFrame(); // Queries notify their components on a timer.
    },
    [mutateAsync],
  );

  const completeTask = useCallback(
    async (task: Task) => {
      function offerUndo(): void {
        const action = { label: 'Undo', onPress: () => void saveState(task, 'open') };
        setRecentlyDoneTaskIds((taskIds) => [...taskIds, task.id]);
        showToast({ message: `Done: ${task.title}`, action });
      }
      haptics.playLightImpact();
      await saveState(task, 'done', hidesDoneTasks ? offerUndo : undefined);
    },
    [haptics, hidesDoneTasks, saveState, showToast],
  );

  const toggleTask = useCallback(
    async (task: Task) => {
      if (task.state !== 'open') await saveState(task, 'open');
      else if (isBlocked(task)) setBlockedTask(task);
      else await completeTask(task);
    },
    [completeTask, saveState],
  );

  const blockedTaskDialog = blockedTask && (
    <ConfirmDialog
      title="Something comes first"
      message={`This task waits for ${formatList(blockedTask.blockerTitles.map((title) => `“${title}”`))}.`}
      confirmLabel="Mark done anyway"
      onConfirm={() => {
        setBlockedTask(null);
        void completeTask(blockedTask);
      }}
      onCancel={() => setBlockedTask(null)}
    />
  );

  return { toggleTask, recentlyDoneTaskIds, blockedTaskDialog };
}
