export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number] | '0' | '000' | '.' | 'delete';

/** Enough to exceed MAX_AMOUNT, which then gets its message, and to stay a safe integer. */
const MAX_INTEGER_DIGIT_COUNT = 13;

/** Returns text after a press of key. A key that would make text invalid leaves it unchanged. */
export function applyKey(text: string, key: KeypadKey, decimalCount: number): string {
  if (key === 'delete') return text.slice(0, -1);

  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  const [integerDigits = '', fractionDigits = '', surplusPart] = nextText.split('.');
  const isValid =
    surplusPart === undefined &&
    integerDigits.length <= MAX_INTEGER_DIGIT_COUNT &&
    fractionDigits.length <= decimalCount;
  return isValid ? nextText : text;
}
