import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HouseholdDetailsFields } from '../household/HouseholdDetailsFields';
import { RoleField } from '../household/RoleField';
import { Button } from '../ui/Button';
import { useOnboardingDraft } from './onboardingDraft';
import { OnboardingStep } from './OnboardingStep';

export function HouseholdStep(): ReactNode {
  const { draft, updateDraft } = useOnboardingDraft();
  const hasAnswer =
    draft.role !== null || Object.values(draft.details).some((answer) => answer !== undefined);
  return (
    <OnboardingStep
      stepName="household"
      title="Who’s in your household?"
      message="Answers hide tasks that aren’t for you. Leave out anything you don’t know yet."
      footer={
        <Button
          label={hasAnswer ? 'Continue' : 'Skip for now'}
          variant={hasAnswer ? 'primary' : 'secondary'}
          onPress={() => router.navigate('/onboarding/reminders')}
        />
      }
    >
      <RoleField value={draft.role} onChange={(role) => updateDraft({ role })} />
      <HouseholdDetailsFields value={draft.details} onChange={(details) => updateDraft({ details })} />
    </OnboardingStep>
  );
}
