import { parseNumber, type CellNumber } from './numbers.ts';

export interface Stakes {
  smallBlind: CellNumber | null;
  bigBlind: CellNumber;
  /** The text around the blinds: "NL" in "1-3 NL". */
  game: string;
}

const BLIND = String.raw`(?:(?:NT|HK|MOP|US)?[$€£¥₩₱])?[.,]?\d[\d.,]{0,15}k?(?: ?[$€£])?`;
/** A third number is a straddle. */
const BLINDS_PATTERN = new RegExp(`(${BLIND}) ?[-–/] ?(${BLIND})(?: ?[-–/] ?${BLIND})*`, 'i');
/** A spreadsheet converts "1/2" to a date, and then the blinds cannot be recovered. */
const DATE_PATTERN = /^\d{4}-\d\d-\d\d|^\d\d?\/\d\d?\/\d{4}/;

/** No blind has three decimals, so "1.000" and "1,000" are both a thousand. */
export function parseBlind(text: string): CellNumber | null {
  const blind = parseNumber(text, text.includes('.') ? ',' : '.');
  return blind && blind.value >= 0 ? blind : null;
}

/** Parses "$2/$5", "1-3 NL", "PLO 5/5/10" or a big blind alone. */
export function parseStakes(text: string): Stakes | null {
  if (DATE_PATTERN.test(text)) return null;
  const match = BLINDS_PATTERN.exec(text);
  const [blindsText = text, smallBlindText = '', bigBlindText = text] = match ?? [];
  const bigBlind = parseBlind(bigBlindText);
  if (!bigBlind) return null;
  const smallBlind = parseBlind(smallBlindText);
  return { smallBlind, bigBlind, game: text.replace(blindsText, '').trim() };
}
