import { getMinorUnitScale, type Currency } from '@poker-journal/journal/currency';
import { formatRoundedSignedMoney, formatSignedMoney } from '@poker-journal/journal/money';
import { formatCount, formatPercent } from '@poker-journal/journal/numberFormat';
import { formatCardName } from '@poker-journal/poker/cardNames';
import { calculateMarginOfError, type EquityResult } from '@poker-journal/poker/equity/result';
import { findExactCards, RANDOM_RANGE_NOTATION } from '@poker-journal/poker/ranges/notation';
import { RANGE_PRESETS } from './range/rangePresets.ts';

/** The smallest share that one decimal of a percentage can show. */
const MIN_SHOWN_SHARE = 0.001;

/** In major units. A smaller EV keeps its decimals. */
const MIN_ROUNDED_EV = 5;

/** Never rounds to 0.0% or 100.0%, which would read as drawing dead or as the nuts. */
export function formatShare(share: number): string {
  if (share > 0 && share < MIN_SHOWN_SHARE) return `<${formatPercent(MIN_SHOWN_SHARE, 1)}`;
  if (share < 1 && share > 1 - MIN_SHOWN_SHARE) return `>${formatPercent(1 - MIN_SHOWN_SHARE, 1)}`;
  return formatPercent(share, 1);
}

/** Returns "20,000 deals · ±0.7%" or "990 deals · Exact". */
export function formatPrecision({ dealCount, isExact, standardError }: EquityResult): string {
  const margin = Math.max(calculateMarginOfError(standardError), MIN_SHOWN_SHARE);
  return `${formatCount(dealCount, 'deal')} · ${isExact ? 'Exact' : `±${formatPercent(margin, 1)}`}`;
}

export function formatEv(ev: number, currency: Currency): string {
  const isLarge = Math.abs(ev) >= MIN_ROUNDED_EV * getMinorUnitScale(currency);
  return isLarge ? formatRoundedSignedMoney(ev, currency) : formatSignedMoney(ev, currency);
}

export function formatOpponentName(opponentIndex: number, opponentCount: number): string {
  return opponentCount === 1 ? 'Opponent' : `Opponent ${opponentIndex + 1}`;
}

/** Returns a preset's label, "Top 20%", or the notation itself. */
export function formatRangeName(notation: string): string {
  if (/^[\d.]+%$/.test(notation)) return `Top ${notation}`;
  return RANGE_PRESETS.find((preset) => preset.notation === notation)?.label ?? notation;
}

/** Returns the accessibility label of an opponent, with exact cards by their full names. */
export function formatOpponentLabel(opponentName: string, notation: string): string {
  const cardNames = findExactCards(notation)?.map(formatCardName).join(' and ');
  return `${opponentName}, ${cardNames ?? formatRangeName(notation)}`;
}

/** Returns what an equity is against: "vs Top 20%" or "vs 1 range, 2 random hands". */
export function formatOpposition(notations: readonly string[]): string {
  const randomCount = notations.filter((notation) => notation === RANDOM_RANGE_NOTATION).length;
  const [firstNotation] = notations;
  if (firstNotation && notations.length === 1 && randomCount === 0) {
    return `vs ${formatRangeName(firstNotation)}`;
  }

  const exactCount = notations.filter(findExactCards).length;
  const countsByNoun = {
    'known hand': exactCount,
    range: notations.length - exactCount - randomCount,
    'random hand': randomCount,
  };
  const parts = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return `vs ${parts.join(', ')}`;
}
