'worklet';

/* eslint-disable @typescript-eslint/no-non-null-assertion -- The last cumulative probability is exactly 1, which bounds every search. */

/** A weighted choice among items that takes constant time on average. */
export interface Distribution<Item> {
  items: Item[];
  cumulativeProbabilities: number[];
  /** Element i is the index of the first cumulative probability above i / items.length. */
  guideTable: number[];
}

/** getWeight must return a positive number. */
export function createDistribution<Item>(
  items: Item[],
  getWeight: (item: Item) => number,
): Distribution<Item> {
  let totalWeight = 0;
  const cumulativeProbabilities = items
    .map((item) => (totalWeight += getWeight(item)))
    .map((cumulativeWeight) => cumulativeWeight / totalWeight);

  let itemIndex = 0;
  const guideTable = items.map((_, index) => {
    while (cumulativeProbabilities[itemIndex]! <= index / items.length) itemIndex++;
    return itemIndex;
  });
  return { items, cumulativeProbabilities, guideTable };
}

/** Returns the item at quantile, which is in [0, 1). */
export function selectItem<Item>(distribution: Distribution<Item>, quantile: number): Item {
  const { items, cumulativeProbabilities, guideTable } = distribution;
  let itemIndex = guideTable[(quantile * items.length) | 0]!;
  while (cumulativeProbabilities[itemIndex]! <= quantile) itemIndex++;
  return items[itemIndex]!;
}
