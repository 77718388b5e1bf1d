import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FastForward from 'lucide-react-native/icons/fast-forward';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { SETTLED_PROMPT_DAYS } from '../../config/checklistLimits';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { useToday } from '../../services/time/useClockValue';
import { calculateCountdown } from '../../utils/checklist/countdown';
import { listCatchUpTasks } from '../../utils/checklist/taskSections';
import { formatCount } from '../../utils/text/formatCount';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Offers the one step that would improve the plan: a date, the catch-up review, or the next phase. */
export function PlanPrompt(): ReactNode {
  const { household, tasks, isCatchUpReviewed } = useChecklist();
  const countdown = calculateCountdown(household, useToday());
  const catchUpCount = isCatchUpReviewed ? 0 : listCatchUpTasks(tasks).length;
  const openMoveForm = (): void => router.navigate('/forms/move');

  if (countdown.kind === 'noDate') {
    return (
      <RowGroup>
        <ListRow
          icon={CalendarPlus}
          title={`Add your ${countdown.event} date`}
          subtitle="Even a guess gives you due dates."
          onPress={openMoveForm}
        />
      </RowGroup>
    );
  }
  if (catchUpCount > 0) {
    return (
      <RowGroup>
        <ListRow
          icon={FastForward}
          title="Catch up in one go"
          subtitle={`${formatCount(catchUpCount, 'task')} may already be done.`}
          onPress={() => router.navigate('/forms/catch-up')}
        />
      </RowGroup>
    );
  }
  if (
    countdown.kind === 'after' &&
    countdown.event === 'arrival' &&
    countdown.dayCount >= SETTLED_PROMPT_DAYS
  ) {
    return (
      <RowGroup>
        <ListRow
          icon={House}
          title="Settled in?"
          subtitle="Switch to “Living here” for renewals. Open deadlines come along."
          onPress={openMoveForm}
        />
      </RowGroup>
    );
  }
  return null;
}
