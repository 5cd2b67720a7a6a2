import type { Currency } from '../currency.ts';
import { formatRoundedSignedMoney } from '../money.ts';
import type { GroupComparison } from './groupComparison.ts';
import type { Dimension } from './groups.ts';
import { MIN_SAMPLE_SIZE, type RateUnit } from './rateEstimate.ts';

export interface Headline {
  title: string;
  detail: string;
}

const UNIT_PHRASES: Record<RateUnit, string> = { hour: 'an hour', session: 'a session' };

const MISSING_GROUP_PHRASES: Record<Dimension, string> = {
  month: 'in two different months',
  venue: 'at two different venues',
  weekday: 'on two different weekdays',
  timeSlot: 'that start at different times of day',
  length: 'of different lengths',
  stakes: 'at two different stakes',
};

/** Returns a group's label as the subject or object of a sentence. */
function formatGroupName(label: string, dimension: Dimension): string {
  switch (dimension) {
    case 'month':
    case 'venue':
      return label;
    case 'weekday':
      return `${label}s`;
    case 'timeSlot':
      return `${label} starts`;
    case 'length':
      return `${label} sessions`;
    case 'stakes':
      return `${label} games`;
  }
}

function formatBestGroup(name: string, rate: number, dimension: Dimension): string {
  if (dimension === 'month') return `${name} was your best month`;
  if (dimension === 'venue') return `${name} ${rate > 0 ? 'pays you best' : 'costs you least'}`;
  return `${name} ${rate > 0 ? 'pay you best' : 'cost you least'}`;
}

/** Names the best and the worst group, and claims a difference only if it is beyond noise. */
export function formatHeadline(
  comparison: GroupComparison | null,
  dimension: Dimension,
  currency: Currency,
): Headline {
  if (!comparison) {
    return {
      title: 'Nothing to compare yet',
      detail: `Log sessions ${MISSING_GROUP_PHRASES[dimension]} to see which pay you best.`,
    };
  }

  const { best, worst, unit, isSignificant, hasExcludedGroups } = comparison;
  const bestName = formatGroupName(best.label, dimension);
  const bestRate = `${formatRoundedSignedMoney(best.rate, currency)} ${UNIT_PHRASES[unit]}`;
  const worstName = formatGroupName(worst.label, dimension);
  const worstRate = formatRoundedSignedMoney(worst.rate, currency);
  const scope = hasExcludedGroups ? `, of those with ${MIN_SAMPLE_SIZE} or more sessions` : '';

  if (isSignificant) {
    return {
      title: formatBestGroup(bestName, best.rate, dimension),
      detail: `${bestRate}, against ${worstRate} for ${worstName}${scope}.`,
    };
  }
  return {
    title: 'Too early to tell',
    detail:
      best.rate === worst.rate
        ? `${bestName} and ${worstName} are level at ${bestRate}${scope}.`
        : `${bestName} did best (${bestRate}) and ${worstName} did worst (${worstRate})${scope}. That gap could still be luck.`,
  };
}
