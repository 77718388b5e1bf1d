import { createTextIndex, indexNextSlice, isIndexComplete } from '../../src/utils/search/textIndex';

/** Builds a complete index synchronously. */
export function buildTextIndex(items, getFields, synonymGroups = []) {
  const index = createTextIndex(items, getFields, synonymGroups);
  while (!isIndexComplete(index)) indexNextSlice(index);
  return index;
}
