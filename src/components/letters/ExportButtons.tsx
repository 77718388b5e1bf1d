import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import type { ExportMethod } from '../../services/letters/exportLetter';
import type { Delivery } from '../../utils/letters/letter';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { Dialog } from '../ui/Dialog';
import type { LetterExport } from './useLetterExport';

type ShareButtonsProps = { letterExport: LetterExport; delivery: Delivery };

export function ShareButtons({ letterExport, delivery }: ShareButtonsProps): ReactNode {
  const { isDisabled, runningMethod, startExport } = letterExport;
  const [unconfirmedMethod, setUnconfirmedMethod] = useState<ExportMethod | null>(null);
  const requestShare = delivery === 'inkOnPaper' ? setUnconfirmedMethod : startExport;
  const closeDialog = (): void => setUnconfirmedMethod(null);
  return (
    <>
      <ButtonPair
        secondary={
          <Button
            label="Share text"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => requestShare('shareText')}
          />
        }
        primary={
          <Button
            label="Share PDF"
            icon={Share}
            isDisabled={isDisabled}
            isBusy={runningMethod === 'sharePdf'}
            onPress={() => requestShare('sharePdf')}
          />
        }
      />
      {unconfirmedMethod && (
        <Dialog
          title="Only signed paper counts"
          message="This notice holds only on paper, signed in ink by every tenant. An email, text, fax or scan ends nothing. Share it to print it or to have it checked."
          onDismiss={closeDialog}
        >
          {/* It closes after the share sheet, which iOS would dismiss together with this dialog. */}
          <Button
            label="Got it, share"
            isBusy={runningMethod !== null}
            onPress={() => startExport(unconfirmedMethod, closeDialog)}
          />
          <Button label="Cancel" variant="secondary" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

export function PrintButton({ letterExport }: { letterExport: LetterExport }): ReactNode {
  const { isDisabled, runningMethod, startExport } = letterExport;
  return (
    <Button
      label="Print"
      icon={Printer}
      variant="secondary"
      isDisabled={isDisabled}
      isBusy={runningMethod === 'print'}
      onPress={() => startExport('print')}
    />
  );
}
