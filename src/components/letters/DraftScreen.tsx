import type { ReactNode } from 'react';
import { DiscardChangesGuard } from '../ui/form/DiscardChangesGuard';
import { DraftForm } from './DraftForm';
import { DraftPreview } from './DraftPreview';
import { useLetterDraft, type DraftSource } from './useLetterDraft';

export function DraftScreen(source: DraftSource): ReactNode {
  const draft = useLetterDraft(source);
  return (
    <>
      {draft.step === 'form' ? <DraftForm draft={draft} /> : <DraftPreview draft={draft} />}
      <DiscardChangesGuard hasUnsavedChanges={draft.hasSaveFailed} />
    </>
  );
}
