import type { WasteBin, WasteItem } from '../content/wasteBinSchema';

export type WasteEntry = WasteItem & { id: string; bin: WasteBin };

export function listWasteEntries(bins: readonly WasteBin[]): WasteEntry[] {
  return bins.flatMap((bin) => bin.items.map((item, index) => ({ ...item, id: `${bin.id}-${index}`, bin })));
}
