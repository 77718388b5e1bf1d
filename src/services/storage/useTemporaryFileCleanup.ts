import { useEffect } from 'react';
import { EXPORT_MAX_AGE_MS } from '../../config/backupLimits';
import { PICKED_FILE_PATH } from '../backup/pickBackup';
import { discardUncommittedRestore } from '../backup/stagedRestore';
import { useDependencies } from '../dependencies';
import { getExportPath } from '../files/exportDirectory';
import { runCleanup } from './runCleanup';

/** Deletes the files of an interrupted restore at launch, and expired exports whenever the app opens or closes. */
export function useTemporaryFileCleanup(): void {
  const { appLifecycle, fileStore } = useDependencies();

  useEffect(() => {
    runCleanup(() => {
      fileStore.deleteFile(PICKED_FILE_PATH);
      discardUncommittedRestore(fileStore);
    });
  }, [fileStore]);

  useEffect(() => {
    function deleteExpiredExports(): void {
      runCleanup(() => fileStore.deleteExpiredFiles(getExportPath(''), EXPORT_MAX_AGE_MS));
    }
    deleteExpiredExports();
    return appLifecycle.addForegroundListener(deleteExpiredExports);
  }, [appLifecycle, fileStore]);
}
