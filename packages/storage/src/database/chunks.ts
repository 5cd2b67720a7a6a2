/** Keeps a statement of the widest table under SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize = MAX_ROWS_PER_STATEMENT,
): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}
