import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useWipeMutation } from '../../services/wipe/useWipeMutation';
import type { Tone } from '../../theme/colors';
import { ListRow } from '../ui/ListRow';
import { DataLossDialog } from './DataLossDialog';

export function DeleteAllRow({ tone }: { tone: Tone }): ReactNode {
  const wipeMutation = useWipeMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash2}
        tone={tone}
        title="Delete all data"
        subtitle="Start over with an empty app"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DataLossDialog
          title="Delete all data?"
          message="Your checklist, budget, receipts, photos, letters, dates and reminders will be removed from this phone. This can’t be undone. Backups you saved elsewhere stay where they are."
          confirmLabel="Delete everything"
          onConfirm={() => wipeMutation.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
