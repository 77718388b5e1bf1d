import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDependencies } from '../dependencies';
import type { PhotoSource, PickPhotoResult, RecoverPhotoResult } from '../device/photoPicker';
import { runCleanup } from '../storage/runCleanup';
import { createPhotoPath, deleteOrphanPhotos, getPhotoFilePath } from './photoStorage';

/** `interruptedPick` recovers the photo of a pick during which the system closed the form. */
type PickSource = PhotoSource | 'interruptedPick';
type PickOutcome = { status: PickPhotoResult | RecoverPhotoResult; photoPath: string };

export type PickPhotoMutation = UseMutationResult<PickOutcome, Error, PickSource>;

export const pickPhotoMutationKey = ['pickPhoto'];

// A tapped reminder can lead to a second form on top of the first, whose photos have no row yet.
let openFormCount = 0;

/**
 * Stores a picked photo and passes its path to `onPicked`. When the last open form unmounts, every orphan photo is
 * deleted: those that it discarded or removed, and those that a crash left behind.
 */
export function usePickPhotoMutation(onPicked: (photoPath: string) => void): PickPhotoMutation {
  const { database, fileStore, photoPicker, randomSource } = useDependencies();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    openFormCount += 1;
    return () => {
      isMountedRef.current = false;
      openFormCount -= 1;
      if (openFormCount === 0) runCleanup(() => deleteOrphanPhotos({ database, fileStore }));
    };
  }, [database, fileStore]);

  return useMutation({
    mutationKey: pickPhotoMutationKey,
    async mutationFn(source: PickSource) {
      const photoPath = createPhotoPath(randomSource);
      const outputPath = getPhotoFilePath(photoPath);
      const status =
        source === 'interruptedPick'
          ? await photoPicker.recoverPhoto(outputPath)
          : await photoPicker.pickPhoto(source, outputPath);
      return { status, photoPath };
    },
    onSuccess({ status, photoPath }) {
      if (!isMountedRef.current) fileStore.deleteFile(getPhotoFilePath(photoPath));
      else if (status === 'saved') onPicked(photoPath);
    },
  });
}
