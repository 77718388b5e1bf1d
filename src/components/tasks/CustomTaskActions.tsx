import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  useDeleteCustomTaskMutation,
  useRestoreCustomTaskMutation,
} from '../../services/checklist/checklistQueries';
import type { Task } from '../../utils/checklist/task';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigateBack';
import { useDeleteWithUndo } from '../ui/useDeleteWithUndo';

export function CustomTaskActions({ task: { id, title, dueDate, assignee } }: { task: Task }): ReactNode {
  const deleteTask = useDeleteWithUndo({
    message: 'Task deleted',
    deleteMutation: useDeleteCustomTaskMutation(),
    restoreMutation: useRestoreCustomTaskMutation(),
    onDeleted: navigateBack,
  });
  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit task"
        onPress={() => router.navigate({ pathname: '/forms/task', params: { taskId: id } })}
      />
      <IconButton
        icon={Trash}
        variant="danger"
        label="Delete task"
        onPress={() => deleteTask({ taskId: id, definition: { title, dueDate, assignee } })}
      />
    </>
  );
}
