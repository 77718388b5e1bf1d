import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { STATUS_OPTIONS } from '../household/householdOptions';
import { Button } from '../ui/Button';
import { RadioCards } from '../ui/RadioCards';
import { useOnboardingDraft } from './onboardingDraft';
import { OnboardingStep } from './OnboardingStep';

export function StatusStep(): ReactNode {
  const { draft, updateDraft } = useOnboardingDraft();
  const nextRoute = draft.phase === 'settled' ? '/onboarding/household' : '/onboarding/date';
  return (
    <OnboardingStep
      stepName="status"
      title="What’s the sponsor’s status?"
      message="It decides your tasks and allowances. You can change it later."
      footer={
        <Button label="Continue" isDisabled={!draft.status} onPress={() => router.navigate(nextRoute)} />
      }
    >
      <RadioCards
        label="Sponsor’s status"
        options={STATUS_OPTIONS}
        value={draft.status}
        onChange={(status) => updateDraft({ status })}
      />
    </OnboardingStep>
  );
}
