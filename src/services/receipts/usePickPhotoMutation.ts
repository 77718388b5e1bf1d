import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDependencies } from '../dependencies';
import type { PhotoSource, PickPhotoResult } from '../device/photoPicker';
import { createPhotoPath, deleteOrphanPhotos, getPhotoFilePath } from './photoStorage';

type PickPhotoRequest = { source: PhotoSource; onPicked: (photoPath: string) => void };

export type PickPhotoMutation = UseMutationResult<PickPhotoResult, Error, PickPhotoRequest>;

/**
 * Stores a picked photo and passes its path to `onPicked`. When the calling form unmounts, every photo without a
 * row is deleted: those that it discarded or removed, and those of a form that the system closed earlier.
 */
export function usePickPhotoMutation(): PickPhotoMutation {
  const { database, fileStore, photoPicker, randomSource } = useDependencies();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      try {
        deleteOrphanPhotos({ database, fileStore });
      } catch {
        // No stored data is affected, and the next form that closes repeats the cleanup.
      }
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
