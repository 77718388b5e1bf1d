import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getKeyEvent } from '../../utils/checklist/countdown';
import { CountdownCard } from '../home/CountdownCard';
import { KEY_DATE_LABELS } from '../household/householdOptions';
import { Button } from '../ui/Button';
import { PickerField } from '../ui/form/PickerField';
import { useOnboardingDraft } from './onboardingDraft';
import { OnboardingStep } from './OnboardingStep';

export function DateStep(): ReactNode {
  const { draft, updateDraft } = useOnboardingDraft();
  const phase = draft.phase ?? 'incoming';
  return (
    <OnboardingStep
      stepName="date"
      title={phase === 'outbound' ? 'When do you leave Germany?' : 'When do you arrive?'}
      message={
        phase === 'outbound'
          ? 'Due dates count back from this day. A best guess is fine.'
          : 'Due dates count from this day. A best guess is fine. Already here? Choose the day you landed.'
      }
      footer={
        <Button
          label={draft.keyDate ? 'Continue' : 'I don’t have a date yet'}
          variant={draft.keyDate ? 'primary' : 'secondary'}
          onPress={() => router.navigate('/onboarding/household')}
        />
      }
    >
      <PickerField
        mode="date"
        label={KEY_DATE_LABELS[getKeyEvent(phase)]}
        value={draft.keyDate}
        onChange={(keyDate) => updateDraft({ keyDate })}
        onClear={() => updateDraft({ keyDate: null })}
      />
      {draft.keyDate !== null && <CountdownCard phase={phase} keyDate={draft.keyDate} />}
    </OnboardingStep>
  );
}
