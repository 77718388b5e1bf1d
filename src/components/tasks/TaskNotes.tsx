import { useState, type ReactNode } from 'react';
import { MAX_NOTES_LENGTH } from '../../config/checklistLimits';
import { useSaveTaskNotesMutation, useTaskNotesQuery } from '../../services/checklist/checklistQueries';
import { formatCount } from '../../utils/text/formatCount';
import { DiscardChangesGuard } from '../ui/form/DiscardChangesGuard';
import { TextField } from '../ui/form/TextField';
import { useAutosave } from '../ui/form/useAutosave';
import { Section } from '../ui/Section';
import { TABLE_FULL_MESSAGE } from './tableFullMessage';

export function TaskNotes({ taskId }: { taskId: string }): ReactNode {
  const storedNotes = useTaskNotesQuery(taskId);
  const saveNotesMutation = useSaveTaskNotesMutation();
  // Null once saved, so that the partner's later edit appears.
  const [draft, setDraft] = useState<string | null>(null);
  const excessLength = (draft?.length ?? 0) - MAX_NOTES_LENGTH;

  if (draft === storedNotes && !saveNotesMutation.isPending) setDraft(null);
  useAutosave(excessLength > 0 ? null : draft, (notes) => saveNotesMutation.mutate({ taskId, notes }));

  function getErrorMessage(): string | undefined {
    if (draft === null) return undefined;
    if (excessLength > 0) return `Too long to save. Remove ${formatCount(excessLength, 'character')}.`;
    if (saveNotesMutation.data === 'tableFull') return TABLE_FULL_MESSAGE;
    return saveNotesMutation.isError ? 'This note isn’t saved yet. Keep typing to try again.' : undefined;
  }

  const errorMessage = getErrorMessage();
  return (
    <Section title="Notes" detail={draft === null && saveNotesMutation.isSuccess ? 'Saved' : undefined}>
      <TextField
        multiline
        isLabelHidden
        label="Notes"
        placeholder="Confirmation numbers, who you spoke to…"
        value={draft ?? storedNotes}
        onChange={setDraft}
        errorMessage={errorMessage}
      />
      <DiscardChangesGuard hasUnsavedChanges={errorMessage !== undefined} />
    </Section>
  );
}
