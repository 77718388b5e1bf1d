import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useChecklist } from '../../services/checklist/checklistQueries';
import type { Clock } from '../../services/device/clock';
import { useClockValue } from '../../services/time/useClockValue';
import { convertToWallClock } from '../../utils/calendar/wallClock';
import { countProgress } from '../../utils/checklist/taskSections';
import { NextAppointments } from '../appointments/NextAppointments';
import { ClaimHighlights } from '../claims/ClaimHighlights';
import { HolidayAlert } from '../holidays/HolidayAlert';
import { LetterHighlights } from '../letters/LetterHighlights';
import { NotificationPermissionBanner } from '../reminders/NotificationPermissionBanner';
import { TabHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { CountdownCard } from './CountdownCard';
import { FeatureTiles } from './FeatureTiles';
import { PlanPrompt } from './PlanPrompt';
import { TodayTasks } from './TodayTasks';

function getGreeting(clock: Clock): string {
  const { time } = convertToWallClock(clock.getTimestampMs(), clock);
  if (time < '04:00' || time >= '18:00') return 'Guten Abend';
  return time < '11:00' ? 'Guten Morgen' : 'Guten Tag';
}

function HouseholdCountdown(): ReactNode {
  const { household, tasks } = useChecklist();
  return (
    <CountdownCard phase={household.phase} keyDate={household.keyDate} progress={countProgress(tasks)} />
  );
}

export function HomeScreen(): ReactNode {
  const greeting = useClockValue(getGreeting);
  return (
    <Screen
      presentation="tab"
      header={
        <TabHeader
          title={greeting}
          actions={
            <>
              <IconButton icon={Search} label="Search" onPress={() => router.navigate('/search')} />
              <IconButton
                icon={Siren}
                variant="danger"
                label="Emergency numbers"
                onPress={() => router.navigate('/emergency')}
              />
            </>
          }
        />
      }
    >
      <HouseholdCountdown />
      <NotificationPermissionBanner />
      <HolidayAlert />
      <PlanPrompt />
      <LetterHighlights />
      <TodayTasks />
      <ClaimHighlights />
      <NextAppointments />
      <FeatureTiles />
    </Screen>
  );
}
