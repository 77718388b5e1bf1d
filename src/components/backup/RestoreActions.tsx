import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useChecklistQuery } from '../../services/checklist/checklistQueries';
import { useDatabaseStatus } from '../../services/database/useDatabaseStatus';
import { Button } from '../ui/Button';
import { DataLossDialog } from './DataLossDialog';

type RestoreActionsProps = { isPicking: boolean; onRestore: () => void; onPickFile: () => void };

export function RestoreActions({ isPicking, onRestore, onPickFile }: RestoreActionsProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const databaseStatus = useDatabaseStatus();
  const checklist = useChecklistQuery();
  const isPhoneEmpty = databaseStatus === 'ready' && checklist === null;
  return (
    <>
      <Button
        label="Restore this backup"
        icon={History}
        isDisabled={isPicking}
        onPress={isPhoneEmpty ? onRestore : () => setIsConfirming(true)}
      />
      <Button label="Change file" variant="text" isBusy={isPicking} onPress={onPickFile} />
      {isConfirming && (
        <DataLossDialog
          title="Replace what’s on this phone?"
          message="Everything in the app will be replaced by this backup. Anything that isn’t in it will be lost. This can’t be undone."
          confirmLabel="Replace everything"
          onConfirm={onRestore}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
