import type { RandomGenerator } from '@poker-journal/poker/random';

/** Returns an integer in [min, max]. */
export function getRandomInteger(getRandom: RandomGenerator, min: number, max: number): number {
  return min + Math.floor(getRandom() * (max - min + 1));
}

export function getRandomItem<Item>(getRandom: RandomGenerator, items: readonly Item[]): Item {
  const item = items[getRandomInteger(getRandom, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
