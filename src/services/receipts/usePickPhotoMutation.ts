import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDependencies } from '../dependencies';
import type { PhotoSource, PickPhotoResult, RecoverPhotoResult } from '../device/photoPicker';
import { runCleanup } from '../storage/runCleanup';
import { createPhotoPath, deleteOrphanPhotos, getPhotoFilePath } from './photoStorage';

/** The source `interruptedPick` recovers the photo of a pick during which the system closed the form. */
type PickPhotoRequest = { source: PhotoSource | 'interruptedPick'; onPicked: (photoPath: string) => void };

export type PickPhotoMutation = UseMutationResult<PickPhotoResult | RecoverPhotoResult, Error, PickPhotoRequest>;

export const pickPhotoMutationKey = ['pickPhoto'];

// A tapped reminder can lead to a second form on top of the first, whose photos have no row yet.
let openFormCount = 0;

/**
 * Stores a picked photo and passes its path to `onPicked`. When the last open form unmounts, every orphan photo is
 * deleted: those that it discarded or removed, and those that a crash left behind.
 */
export function usePickPhotoMutation(): PickPhotoMutation {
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
    async mutationFn({ source, onPicked }: PickPhotoRequest) {
      const photoPath = createPhotoPath(randomSource);
      const outputPath = getPhotoFilePath(photoPath);
      const result =
        source === 'interruptedPick'
          ? await photoPicker.recoverPhoto(outputPath)
          : await photoPicker.pickPhoto(source, outputPath);
      if (!isMountedRef.current) fileStore.deleteFile(outputPath);
      else if (result === 'saved') onPicked(photoPath);
      return result;
    },
  });
}
