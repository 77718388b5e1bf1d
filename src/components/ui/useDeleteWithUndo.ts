import { useRef } from 'react';
import { useShowToast } from './ToastProvider';

type DeleteWithUndoOptions<Variables, DeletedRecord> = {
  message: string;
  /** Resolves to what `restoreMutation` needs. */
  deleteMutation: { mutateAsync: (variables: Variables) => Promise<DeletedRecord> };
  restoreMutation: { mutate: (record: DeletedRecord) => void };
  onDeleted?: () => void;
};

/** Returns a function that deletes a record and offers Undo, even if the deletion unmounts the caller. */
export function useDeleteWithUndo<Variables, DeletedRecord>({
  message,
  deleteMutation,
  restoreMutation,
  onDeleted,
}: DeleteWithUndoOptions<Variables, DeletedRecord>): (variables: Variables) => void {
  const showToast = useShowToast();
  const isDeletingRef = useRef(false);

  async function deleteRecord(variables: Variables): Promise<void> {
    if (isDeletingRef.current) return;
    isDeletingRef.current = true;
    try {
      const deletedRecord = await deleteMutation.mutateAsync(variables);
      showToast({ message, action: { label: 'Undo', onPress: () => restoreMutation.mutate(deletedRecord) } });
      onDeleted?.();
    } catch {
      // The query client has already told the user about the rejected mutation.
    }
    isDeletingRef.current = false;
  }

  return (variables) => void deleteRecord(variables);
}
