import { useEffect, type ReactNode } from 'react';
import { useApplyChangeMutation } from '../../services/storage/useApplyChangeMutation';
import { useShowToast } from '../ui/ToastProvider';

/** Applies a committed wipe or restore, whether it was committed just now or before the last launch. */
export function PendingChangeRunner(): ReactNode {
  const { mutate: applyChange } = useApplyChangeMutation();
  const showToast = useShowToast();
  useEffect(() => {
    showToast(null); // An Undo action would write a deleted record into the new database.
    applyChange();
  }, [applyChange, showToast]);
  return null;
}
