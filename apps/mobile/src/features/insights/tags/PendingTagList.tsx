import { MIN_SAMPLE_SIZE } from '@poker-journal/journal/insights/rateEstimate';
import type { PendingTag } from '@poker-journal/journal/insights/tagComparisons';
import { formatCount } from '@poker-journal/journal/numberFormat';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { PagedListPanel } from '../../../ui/lists/PagedListPanel.tsx';

function formatMissingSessions({ missingWithCount, missingWithoutCount }: PendingTag): string {
  if (missingWithCount === 0) {
    return `Needs ${formatCount(missingWithoutCount, 'more session')} without it`;
  }
  const withText = `Needs ${formatCount(missingWithCount, 'more session')} with it`;
  return missingWithoutCount === 0 ? withText : `${withText} and ${missingWithoutCount} without`;
}

export function PendingTagList({ pendingTags }: { pendingTags: PendingTag[] }): ReactNode {
  return (
    <>
      <SectionHeader
        title="Too early to compare"
        subtitle={`A tag needs ${MIN_SAMPLE_SIZE} sessions with it and ${MIN_SAMPLE_SIZE} without`}
      />
      <PagedListPanel>
        {pendingTags.map((pendingTag) => (
          <ListRow
            key={pendingTag.tag.id}
            title={pendingTag.tag.label}
            subtitle={formatMissingSessions(pendingTag)}
          />
        ))}
      </PagedListPanel>
    </>
  );
}
