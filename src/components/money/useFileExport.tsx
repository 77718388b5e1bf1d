import { useRef, useState, type ReactNode } from 'react';
import { useDependencies } from '../../services/dependencies';
import type { ExportedFile, ExportResult } from '../../services/files/exportResult';
import { yieldToEventLoop, type ProgressListener } from '../../services/files/progress';
import { formatCount } from '../../utils/text/formatCount';
import { Button } from '../ui/Button';
import { Dialog, waitForDialogDismissal } from '../ui/Dialog';
import { useShowToast } from '../ui/ToastProvider';

type WriteExport = (onProgress: ProgressListener) => ExportResult | Promise<ExportResult>;
type ExportFailure = { message: string; onRetry?: () => void };

type FileExport = {
  /** From 0 to 100; null while no export runs. */
  progressPercent: number | null;
  /** The caller renders it. It is null unless the last export failed. */
  failureDialog: ReactNode;
  /** Runs `writeExport` and opens the share sheet with its file. Ignored while another export runs. */
  startExport: (writeExport: WriteExport) => void;
};

export function useFileExport(): FileExport {
  const { shareSheet } = useDependencies();
  const showToast = useShowToast();
  const [progressPercent, setProgressPercent] = useState<number | null>(null);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const isRunningRef = useRef(false);

  async function shareFile({ path, fileType, missingPhotoCount }: ExportedFile): Promise<void> {
    await shareSheet.shareFile(path, fileType);
    if (missingPhotoCount === 0) return;
    const countText = formatCount(missingPhotoCount, 'photo is', 'photos are');
    showToast({ message: `${countText} no longer on this phone. Everything else was exported.` });
  }

  async function runExport(writeExport: WriteExport): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setProgressPercent(0);
    await yieldToEventLoop(); // Renders the progress before synchronous work starts.
    try {
      const result = await writeExport((fraction) => setProgressPercent(Math.round(fraction * 100)));
      if (result === 'tooManyPhotos')
        setFailure({ message: 'That’s too many photos for one PDF. Share the ZIP instead.' });
      else await shareFile(result);
    } catch {
      setFailure({
        message: 'Nothing was lost. Check that the phone has free space.',
        onRetry: () => void retryExport(writeExport),
      });
    }
    setProgressPercent(null);
    isRunningRef.current = false;
  }

  async function retryExport(writeExport: WriteExport): Promise<void> {
    setFailure(null);
    await waitForDialogDismissal();
    await runExport(writeExport);
  }

  const failureDialog = failure && (
    <Dialog title="The export didn’t finish" message={failure.message} onDismiss={() => setFailure(null)}>
      {failure.onRetry && <Button label="Try again" onPress={failure.onRetry} />}
      <Button label="Close" variant="secondary" onPress={() => setFailure(null)} />
    </Dialog>
  );
  return { progressPercent, failureDialog, startExport: (writeExport) => void runExport(writeExport) };
}
