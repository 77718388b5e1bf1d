import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { IdentityFields } from './IdentityFields';
import { PairingStep } from './PairingStep';
import { useIdentityForm } from './useIdentityForm';

export function IdentityStep({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved: () => void;
}): ReactNode {
  const form = useIdentityForm(onSaved);
  return (
    <PairingStep
      title="Who’s on this phone?"
      message="Your checklist will show who did what, and which tasks are yours."
      footer={<Button label={submitLabel} isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      <IdentityFields form={form} />
    </PairingStep>
  );
}
