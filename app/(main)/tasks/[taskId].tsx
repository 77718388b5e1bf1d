import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TaskDetailScreen } from '../../../src/components/tasks/TaskDetailScreen';

export default function TaskDetailRoute(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return <TaskDetailScreen key={taskId} taskId={taskId} />;
}
