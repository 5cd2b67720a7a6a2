import { RATINGS, type DecisionReview } from '@poker-journal/api/analysis';
import { formatCount } from '@poker-journal/journal/numberFormat';
import type { Analysis } from '@poker-journal/storage/analyses/analyses';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { RequestStatusNotice } from '../requests/RequestStatusNotice.tsx';

const DONE_TITLE = 'Analysis done';

/** Returns "3 good decisions, 1 mistake". */
function formatRatingCounts(reviews: DecisionReview[]): string {
  return RATINGS.flatMap((rating) => {
    const count = reviews.filter((review) => review.rating === rating).length;
    const noun = rating === 'mistake' ? rating : `${rating} decision`;
    return count > 0 ? formatCount(count, noun) : [];
  }).join(', ');
}

export function AnalysisStatus({ analysis }: { analysis: Analysis }): ReactNode {
  const isDone = analysis.status === 'done';
  useEffect(() => {
    if (isDone) AccessibilityInfo.announceForAccessibility(DONE_TITLE);
  }, [isDone]);

  if (isDone) {
    const message = formatRatingCounts(analysis.response.decisions);
    return <Notice icon={Sparkles} color="accentText" title={DONE_TITLE} message={message} />;
  }
  return (
    <>
      <RequestStatusNotice
        request={analysis}
        runningTitle="Analysing your hand"
        runningMessage="You can leave. It keeps running."
        failedTitle="The analysis failed"
      />
      <Text variant="caption" color="textSecondary" align="center">
        Until it’s done, equity is against random hands.
      </Text>
    </>
  );
}
