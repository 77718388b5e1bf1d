import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PHASE_OPTIONS } from '../household/householdOptions';
import { Button } from '../ui/Button';
import { RadioCards } from '../ui/RadioCards';
import { useOnboardingDraft } from './onboardingDraft';
import { OnboardingStep } from './OnboardingStep';

export function PhaseStep(): ReactNode {
  const { draft, updateDraft } = useOnboardingDraft();
  return (
    <OnboardingStep
      stepName="phase"
      title="Where are you in your move?"
      message="Your checklist starts from here."
      footer={
        <Button
          label="Continue"
          isDisabled={!draft.phase}
          onPress={() => router.navigate('/onboarding/status')}
        />
      }
    >
      <RadioCards
        label="Move phase"
        options={PHASE_OPTIONS}
        value={draft.phase}
        onChange={(phase) => updateDraft({ phase, keyDate: phase === draft.phase ? draft.keyDate : null })}
      />
    </OnboardingStep>
  );
}
