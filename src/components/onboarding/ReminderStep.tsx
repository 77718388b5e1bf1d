import { Redirect } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useSaveSetupMutation } from '../../services/checklist/checklistQueries';
import { useSavePreferenceMutation } from '../../services/preferences/preferenceQueries';
import {
  useNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../services/reminders/permissionQueries';
import { notifyDeadlinesPreference } from '../../services/reminders/reminderPreferences';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { useOnboardingDraft } from './onboardingDraft';
import { OnboardingStep } from './OnboardingStep';

export function ReminderStep(): ReactNode {
  const { phase, status, keyDate, details, role } = useOnboardingDraft().draft;
  const saveSetupMutation = useSaveSetupMutation();
  const saveNotifyDeadlinesMutation = useSavePreferenceMutation(notifyDeadlinesPreference);
  const permission = useNotificationPermissionQuery();
  const requestPermissionMutation = useRequestNotificationPermissionMutation();
  if (!phase || !status) return <Redirect href="/onboarding/phase" />;

  const finishOnboarding = (notifyDaily: boolean): void =>
    saveSetupMutation.mutate({
      answers: { phase, status, keyDate, details },
      profile: { role, notifyDaily },
    });

  function acceptReminders(): void {
    requestPermissionMutation.mutate(undefined, { onSettled: () => finishOnboarding(true) });
  }

  function declineReminders(): void {
    // Deadline reminders stay enabled only behind a prompt that is still to come; Android 12 and older show none.
    saveNotifyDeadlinesMutation.mutate(permission === 'requestable', {
      onSuccess: () => finishOnboarding(false),
    });
  }

  return (
    <OnboardingStep
      stepName="reminders"
      title="Want a nudge when something is due?"
      message="Reminders are made on this phone, so they work without a signal."
      footer={
        <>
          <Button
            label="Turn on reminders"
            icon={Bell}
            isBusy={requestPermissionMutation.isPending}
            onPress={acceptReminders}
          />
          <Button label="Not now" variant="text" onPress={declineReminders} />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={Sunrise}
          tone="warning"
          title="One note each morning"
          subtitle="That day’s tasks. Silent when nothing is due."
        />
        <ListRow
          icon={AlarmClock}
          tone="accent"
          title="Before each real deadline"
          subtitle="14 days ahead, 3 days ahead and on the day."
        />
      </RowGroup>
    </OnboardingStep>
  );
}
