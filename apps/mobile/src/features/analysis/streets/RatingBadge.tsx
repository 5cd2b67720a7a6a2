import type { AmountUnit } from '@poker-journal/api/amountUnit';
import type { DecisionReview } from '@poker-journal/api/analysis';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/Badge.tsx';
import { formatRating, getWorstRating, RATING_COLORS } from '../ratings.ts';

interface RatingBadgeProps {
  reviews: DecisionReview[];
  unit: AmountUnit;
}

/** Renders nothing without reviews. */
export function RatingBadge({ reviews, unit }: RatingBadgeProps): ReactNode {
  if (reviews.length === 0) return null;
  const rating = getWorstRating(reviews);
  return (
    <Badge
      label={formatRating(reviews, unit)}
      color={RATING_COLORS[rating]}
      icon={rating === 'good' ? Check : undefined}
    />
  );
}
