import { useEffect } from 'react';
import { TEMPORARY_FILE_MAX_AGE_MS } from '../../config/backupLimits';
import { PICKED_FILE_PATH } from '../backup/pickBackup';
import { discardUncommittedRestore } from '../backup/stagedRestore';
import { useDependencies } from '../dependencies';
import type { FilePath } from '../device/fileStore';
import { getExportPath } from '../files/exportDirectory';
import { runCleanup } from './runCleanup';

/** expo-image-picker's copy of a photo, with its location metadata, stays here if the app is killed during a pick. */
const PICKER_DIRECTORY: FilePath = 'cache/ImagePicker';

/** Deletes the files of an interrupted restore at launch, and expired files whenever the app opens or closes. */
export function useTemporaryFileCleanup(): void {
  const { appLifecycle, fileStore } = useDependencies();

  useEffect(() => {
    runCleanup(() => {
      fileStore.deleteFile(PICKED_FILE_PATH);
      discardUncommittedRestore(fileStore);
    });
  }, [fileStore]);

  useEffect(() => {
    function deleteExpiredFiles(): void {
      runCleanup(() => fileStore.deleteExpiredFiles(getExportPath(''), TEMPORARY_FILE_MAX_AGE_MS));
      runCleanup(() => fileStore.deleteExpiredFiles(PICKER_DIRECTORY, TEMPORARY_FILE_MAX_AGE_MS));
    }
    deleteExpiredFiles();
    return appLifecycle.addForegroundListener(deleteExpiredFiles);
  }, [appLifecycle, fileStore]);
}
