import { formatAmount, type AmountUnit } from '@poker-journal/api/amountUnit';
import { RATINGS, type DecisionReview, type Rating } from '@poker-journal/api/analysis';
import type { ColorName } from '../../ui/theme.ts';

const RATING_NAMES: Record<Rating, string> = {
  good: 'Good',
  marginal: 'Marginal',
  mistake: 'Mistake',
};

export const RATING_COLORS: Record<Rating, ColorName> = {
  good: 'profit',
  marginal: 'accentText',
  mistake: 'loss',
};

export function getWorstRating(reviews: DecisionReview[]): Rating {
  return RATINGS.findLast((rating) => reviews.some((review) => review.rating === rating)) ?? 'good';
}

/** Returns the worst rating, with the estimated cost of any mistakes: "Mistake · −$94". */
export function formatRating(reviews: DecisionReview[], unit: AmountUnit): string {
  const name = RATING_NAMES[getWorstRating(reviews)];
  const mistakeCost = reviews
    .filter(({ rating }) => rating === 'mistake')
    .reduce((total, { cost }) => total + (cost ?? 0), 0);
  return mistakeCost > 0 ? `${name} · ${formatAmount(-mistakeCost, unit)}` : name;
}
