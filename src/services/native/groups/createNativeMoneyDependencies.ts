import type { MoneyDependencies } from '../../device/groups/moneyDependencies';
import { nativePhotoPicker } from '../nativePhotoPicker';
import { nativePhotoResizer } from '../nativePhotoResizer';

export function createNativeMoneyDependencies(): MoneyDependencies {
  return { photoPicker: nativePhotoPicker, photoResizer: nativePhotoResizer };
}
