import type { RandomGenerator } from './random.ts';

/** Returns a copy of items in random order. */
export function shuffleItems<Item>(items: readonly Item[], getRandom: RandomGenerator): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
