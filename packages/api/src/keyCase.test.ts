import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { convertKeysToCamelCase, convertKeysToSnakeCase } from './keyCase.ts';

it('converts nested keys and leaves values unchanged', () => {
  expect(convertKeysToSnakeCase({ recentTags: [{ tagId: 'camelCase' }], buyIn: null })).toEqual({
    recent_tags: [{ tag_id: 'camelCase' }],
    buy_in: null,
  });
});

it('restores any value with camelCase keys', async () => {
  const keyArbitrary = fc.stringMatching(/^[a-z][a-zA-Z0-9]{0,12}$/);
  const leafArbitrary = fc.oneof(fc.string(), fc.integer(), fc.constant(null));
  const valueArbitrary = fc.dictionary(
    keyArbitrary,
    fc.array(fc.dictionary(keyArbitrary, leafArbitrary)),
  );
  await fc.assert(
    fc.property(valueArbitrary, (value) => {
      expect(convertKeysToCamelCase(convertKeysToSnakeCase(value))).toEqual(value);
    }),
    { seed: 1 },
  );
});
