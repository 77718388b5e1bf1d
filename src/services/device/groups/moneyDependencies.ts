import type { PhotoPicker } from '../photoPicker';
import type { PhotoResizer } from '../photoResizer';

export type MoneyDependencies = { photoPicker: PhotoPicker; photoResizer: PhotoResizer };
