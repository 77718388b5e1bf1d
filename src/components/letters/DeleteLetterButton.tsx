import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useDeleteLetterMutation, useSaveLetterMutation } from '../../services/letters/letterQueries';
import type { Letter } from '../../utils/letters/letter';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigateBack';
import { useDeleteWithUndo } from '../ui/useDeleteWithUndo';

type DeleteLetterButtonProps = { letter: Letter; onBeforeDelete?: () => void };

export function DeleteLetterButton({ letter, onBeforeDelete }: DeleteLetterButtonProps): ReactNode {
  const deleteLetter = useDeleteWithUndo({
    message: 'Letter deleted',
    deleteMutation: useDeleteLetterMutation(),
    restoreMutation: useSaveLetterMutation(),
    onDeleted: navigateBack,
  });
  return (
    <IconButton
      icon={Trash}
      variant="danger"
      label="Delete letter"
      onPress={() => {
        onBeforeDelete?.();
        deleteLetter(letter);
      }}
    />
  );
}
