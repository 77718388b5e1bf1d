/** Returns `partCount` amounts that sum to `amountCents`. The first parts take one remainder cent each. */
export function splitCents(amountCents: number, partCount: number): number[] {
  const baseCents = Math.floor(amountCents / partCount);
  const remainderCents = amountCents % partCount;
  return Array.from({ length: partCount }, (_, index) => baseCents + (index < remainderCents ? 1 : 0));
}

/** Rounds half a cent up. */
export function calculatePercentCents(amountCents: number, percent: number): number {
  return Math.round((amountCents * percent) / 100);
}

export function sumCents<Item>(items: readonly Item[], getCents: (item: Item) => number): number {
  return items.reduce((totalCents, item) => totalCents + getCents(item), 0);
}
