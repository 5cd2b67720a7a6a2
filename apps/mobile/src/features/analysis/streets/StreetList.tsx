import { getAmountUnit } from '@poker-journal/api/amountUnit';
import type { Street } from '@poker-journal/poker/hand/hand';
import type { Analysis } from '@poker-journal/storage/analyses/analyses';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListPanelItem } from '../../../ui/lists/ListPanel.tsx';
import { spacing } from '../../../ui/theme.ts';
import { getWorstRating } from '../ratings.ts';
import { listStreetReviews, type StreetReview } from './streetReviews.ts';
import { StreetSection } from './StreetSection.tsx';

interface StreetListProps {
  analysis: Analysis;
  /** A new analysis opens every street. A past one opens those with something to work on. */
  isNew: boolean;
}

function hasAdvice({ reviews }: StreetReview): boolean {
  return getWorstRating(reviews) !== 'good' || reviews.some(({ tagAdvice }) => tagAdvice !== null);
}

export function StreetList({ analysis, isNew }: StreetListProps): ReactNode {
  const streets = listStreetReviews(analysis);
  const [expandedStreets, setExpandedStreets] = useState(() => {
    const opensAll = isNew || !streets.some(hasAdvice);
    return (opensAll ? streets : streets.filter(hasAdvice)).map(({ street }) => street);
  });

  function toggleStreet(street: Street): void {
    setExpandedStreets((current) =>
      current.includes(street) ? current.filter((other) => other !== street) : [...current, street],
    );
  }

  function isCollapsed(streetIndex: number): boolean {
    const review = streets[streetIndex];
    return review !== undefined && !expandedStreets.includes(review.street);
  }

  return (
    <View>
      {streets.map((review, index) => {
        // Adjacent collapsed streets share one panel.
        const isFirst = !(isCollapsed(index) && isCollapsed(index - 1));
        const isLast = !(isCollapsed(index) && isCollapsed(index + 1));
        return (
          <View key={review.street} style={isFirst && index > 0 && styles.panelStart}>
            <ListPanelItem isFirst={isFirst} isLast={isLast}>
              <StreetSection
                review={review}
                unit={getAmountUnit(analysis.snapshot)}
                isRunning={analysis.status === 'running'}
                isExpanded={!isCollapsed(index)}
                onToggle={() => toggleStreet(review.street)}
              />
            </ListPanelItem>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panelStart: { marginTop: spacing.md },
});
