import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { PHASE_LABELS, type Move } from '../../utils/checklist/household';
import { isEarlierPhaseDeadline } from '../../utils/checklist/selectTemplates';
import { formatCount } from '../../utils/text/formatCount';
import { Banner } from '../ui/Banner';

/** Counts the open tasks that a change to `phase` would take off the checklist. */
export function PhaseChangeWarning({ phase, keyDate }: Pick<Move, 'phase' | 'keyDate'>): ReactNode {
  const { household, tasks, inputDates } = useChecklist();
  const removedTasks = tasks.filter(
    ({ template, state }) =>
      state === 'open' &&
      template &&
      !template.phases.includes(phase) &&
      !isEarlierPhaseDeadline(template, { ...household, phase, keyDate }, inputDates),
  );
  if (removedTasks.length === 0) return null;
  return (
    <Banner
      icon={TriangleAlert}
      title={`This hides ${formatCount(removedTasks.length, 'open task')}.`}
      message={`To finish your current list first, stay on “${PHASE_LABELS[household.phase]}”.`}
    />
  );
}
