import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDependencies } from '../dependencies';
import type { PhotoSource, PickPhotoResult } from '../device/photoPicker';
import { runCleanup } from '../storage/runCleanup';
import { createPhotoPath, deleteOrphanPhotos, getPhotoFilePath } from './photoStorage';

type PickPhotoRequest = { source: PhotoSource; onPicked: (photoPath: string) => void };

export type PickPhotoMutation = UseMutationResult<PickPhotoResult, Error, PickPhotoRequest>;

// A tapped reminder can lead to a second form on top of the first, whose photos have no row yet.
let openFormCount = 0;

/**
 * Stores a picked photo and passes its path to `onPicked`. When the last open form unmounts, every photo without a
 * row is deleted: those that it discarded or removed, and those of a form that the system closed earlier.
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
    async mutationFn({ source, onPicked }: PickPhotoRequest) {
      const photoPath = createPhotoPath(randomSource);
      const result = await photoPicker.pickPhoto(source, getPhotoFilePath(photoPath));
      if (!isMountedRef.current) fileStore.deleteFile(getPhotoFilePath(photoPath));
      else if (result === 'saved') onPicked(photoPath);
      return result;
    },
  });
}
