import { useRef, useState } from 'react';
import { useDependencies } from '../../services/dependencies';
import type { ExportResult } from '../../services/files/exportResult';
import type { ProgressListener } from '../../services/files/progress';
import { formatCount } from '../../utils/text/formatCount';
import { useShowToast } from '../ui/ToastProvider';

type WriteExport = (onProgress: ProgressListener) => ExportResult | Promise<ExportResult>;

type FileExport = {
  /** From 0 to 100; null while no export runs. */
  progressPercent: number | null;
  /** Runs `writeExport` and opens the share sheet with its file. Ignored while another export runs. */
  startExport: (writeExport: WriteExport) => void;
};

export function useFileExport(): FileExport {
  const { shareSheet } = useDependencies();
  const showToast = useShowToast();
  const [progressPercent, setProgressPercent] = useState<number | null>(null);
  const isRunningRef = useRef(false);

  async function shareResult(result: ExportResult): Promise<void> {
    if (result === 'tooManyPhotos') {
      return showToast({
        message: 'That’s too many photos for one PDF. Share the spreadsheet and photos instead.',
      });
    }
    await shareSheet.shareFile(result.path, result.fileType);
    if (result.missingPhotoCount > 0) {
      const countText = formatCount(result.missingPhotoCount, 'photo is', 'photos are');
      showToast({ message: `${countText} no longer on this phone. Everything else was exported.` });
    }
  }

  async function runExport(writeExport: WriteExport): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setProgressPercent(0);
    try {
      await shareResult(await writeExport((fraction) => setProgressPercent(Math.round(fraction * 100))));
    } catch {
      showToast({
        message: 'The export didn’t finish, and nothing was lost. Check that the phone has free space.',
        action: { label: 'Try again', onPress: () => void runExport(writeExport) },
      });
    }
    setProgressPercent(null);
    isRunningRef.current = false;
  }

  return { progressPercent, startExport: (writeExport) => void runExport(writeExport) };
}
