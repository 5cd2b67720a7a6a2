import { getAmountUnit } from '@poker-journal/api/amountUnit';
import type { Analysis } from '@poker-journal/storage/analyses/analyses';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { useAction } from '../../ui/useAction.ts';
import { formatKnownCards } from '../handDetail/handText.ts';
import { STREET_NAMES } from '../hands/descriptions.ts';
import { formatRating } from './ratings.ts';
import { listStreetReviews } from './streets/streetReviews.ts';

/** Leaves out the advice that comes from the player's tags, which is private. */
function formatAnalysisText(analysis: Analysis): string {
  const { hand } = analysis.snapshot;
  const unit = getAmountUnit(analysis.snapshot);
  const cardTexts = [hand.heroCards, hand.board].map((cards) => formatKnownCards(cards, hand));
  const streetTexts = listStreetReviews(analysis).map(
    ({ street, actionSummary, reviews, text = '' }) =>
      `${STREET_NAMES[street]}: ${actionSummary} (${formatRating(reviews, unit)})\n${text}`,
  );
  return [cardTexts.filter(Boolean).join(' on '), ...streetTexts].join('\n\n');
}

export function ShareAnalysisButton({ analysis }: { analysis: Analysis }): ReactNode {
  const { shareText } = useServices();
  const shareAction = useAction(() => shareText(formatAnalysisText(analysis)), {
    failureMessage: 'The analysis couldn’t be shared. Try again.',
  });
  return <IconButton icon={Share} label="Share analysis" onPress={shareAction.runOperation} />;
}
