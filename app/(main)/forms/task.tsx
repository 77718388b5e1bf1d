import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CustomTaskFormScreen } from '../../../src/components/tasks/CustomTaskFormScreen';

export default function CustomTaskFormRoute(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  return <CustomTaskFormScreen taskId={taskId} />;
}
