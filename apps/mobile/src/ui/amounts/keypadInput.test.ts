import { expect, it } from 'vitest';
import { applyKey } from './keypadInput.ts';

it.each([
  ['12', '5', '125'],
  ['0', '5', '5'],
  ['', '000', '0'],
  ['', '.', '0.'],
  ['1.5', '.', '1.5'],
  ['1.25', '5', '1.25'],
  ['1.', 'delete', '1'],
  ['9999999999999', '9', '9999999999999'],
] as const)('turns "%s" and the key %s into "%s"', (text, key, expectedText) => {
  expect(applyKey(text, key, 2)).toBe(expectedText);
});
