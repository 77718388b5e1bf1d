import type { PhotoResizer } from '../../../src/services/device/photoResizer';
import { createFakePhotoPicker, type FakePhotoPicker } from '../fakePhotoPicker';
import { createFakePhotoResizer } from '../fakePhotoResizer';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeMoneyDependencies = { photoPicker: FakePhotoPicker; photoResizer: PhotoResizer };

export function createFakeMoneyDependencies({ fileStore }: FakeCoreDependencies): FakeMoneyDependencies {
  return { photoPicker: createFakePhotoPicker(fileStore), photoResizer: createFakePhotoResizer(fileStore) };
}
