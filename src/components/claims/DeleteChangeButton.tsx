import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useSaveStayMutation } from '../../services/claims/stayQueries';
import type { Stay } from '../../utils/claims/stay';
import { IconButton } from '../ui/IconButton';
import { useDeleteWithUndo } from '../ui/useDeleteWithUndo';

type DeleteChangeButtonProps = { stay: Stay; stayWithoutChange: Stay; onDeleted: () => void };

/** Deletes a rate or occupancy change by saving `stayWithoutChange`. Undo saves `stay` again. */
export function DeleteChangeButton({
  stay,
  stayWithoutChange,
  onDeleted,
}: DeleteChangeButtonProps): ReactNode {
  const saveStayMutation = useSaveStayMutation();
  const deleteChange = useDeleteWithUndo({
    message: 'Change deleted',
    deleteMutation: saveStayMutation,
    restoreMutation: { mutate: () => saveStayMutation.mutate(stay) },
    onDeleted,
  });
  return (
    <IconButton
      icon={Trash}
      variant="danger"
      label="Delete change"
      onPress={() => deleteChange(stayWithoutChange)}
    />
  );
}
