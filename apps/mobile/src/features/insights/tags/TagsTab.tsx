import { calculateDecisionQuality } from '@poker-journal/journal/insights/decisionQuality';
import { compareTags } from '@poker-journal/journal/insights/tagComparisons';
import type { InsightsSelection } from '@poker-journal/storage/insights/selection';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Columns } from '../../../ui/layout/Columns.tsx';
import { TabScrollView } from '../layout.tsx';
import { useTagsAndScoresQuery } from '../queries.ts';
import { TabIllustration } from '../TabIllustration.tsx';
import { DecisionQualityPanel } from './DecisionQualityPanel.tsx';
import { PendingTagList } from './PendingTagList.tsx';
import { TagComparisonList } from './TagComparisonList.tsx';

export function TagsTab({ sessions }: InsightsSelection): ReactNode {
  const tagsAndScores = useTagsAndScoresQuery();
  const insights = useMemo(
    () =>
      tagsAndScores && {
        ...compareTags(sessions, tagsAndScores.tagIdsBySession),
        slots: calculateDecisionQuality(sessions, tagsAndScores.scoresBySession),
      },
    [sessions, tagsAndScores],
  );
  if (!insights) return null;

  const { comparisons, pendingTags, slots } = insights;
  const hasComparisons = comparisons.length > 0;
  if (!hasComparisons && pendingTags.length === 0) {
    return (
      <TabScrollView>
        <NoTagsState />
        <DecisionQualityPanel slots={slots} />
      </TabScrollView>
    );
  }

  const pendingTagList = pendingTags.length > 0 && <PendingTagList pendingTags={pendingTags} />;
  return (
    <TabScrollView>
      <Columns
        first={hasComparisons ? <TagComparisonList comparisons={comparisons} /> : pendingTagList}
        second={
          <>
            <DecisionQualityPanel slots={slots} />
            {hasComparisons && pendingTagList}
          </>
        }
      />
    </TabScrollView>
  );
}

function NoTagsState(): ReactNode {
  return (
    <EmptyState
      title="No tags yet"
      message="Tag a session while you play or afterwards to see how often you win with each tag."
      illustration={<TabIllustration tab="tags" />}
    />
  );
}
