/** Deeper than any schema. Values below it stay unconverted, and fail validation. */
const MAX_DEPTH = 16;

function convertKeys(value: unknown, convertKey: (key: string) => string, depth = 0): unknown {
  if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) return value;
  if (Array.isArray(value)) return value.map((item) => convertKeys(item, convertKey, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      convertKey(key),
      convertKeys(item, convertKey, depth + 1),
    ]),
  );
}

/** Returns a copy of a JSON value with `buyIn` keys renamed to `buy_in`. */
export function convertKeysToSnakeCase(value: unknown): unknown {
  return convertKeys(value, convertToSnakeCase);
}

/** Returns a copy of a JSON value with `buy_in` keys renamed to `buyIn`. */
export function convertKeysToCamelCase(value: unknown): unknown {
  return convertKeys(value, (key) =>
    key.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase()),
  );
}

export function convertToSnakeCase(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
