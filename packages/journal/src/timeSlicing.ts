const SLICE_DURATION_MS = 50;

/** Like items.map, but yields to the event loop after each SLICE_DURATION_MS of work. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = performance.now();
  for (const item of items) {
    if (performance.now() - sliceStartTime >= SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    results.push(mapItem(item));
  }
  return results;
}
