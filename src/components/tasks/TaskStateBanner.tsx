import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { usePartnerQuery } from '../../services/pairing/pairingQueries';
import { describeTaskProgress } from '../../utils/checklist/describeTaskStatus';
import type { Task } from '../../utils/checklist/task';
import { Banner } from '../ui/Banner';

/** Says who has closed the task. Renders nothing while it is open for everyone. */
export function TaskStateBanner({ task }: { task: Task }): ReactNode {
  const progressText = describeTaskProgress(task, usePartnerQuery()?.name ?? null);
  if (progressText === '') return null;
  return (
    <Banner
      icon={task.state === 'open' ? Users : CircleCheckBig}
      tone={task.state === 'done' ? 'primary' : 'neutral'}
      title={progressText}
    />
  );
}
