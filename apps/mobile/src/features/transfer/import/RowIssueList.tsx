import type { RowIssue } from '@poker-journal/journal/csv/csvImport';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { PagedListPanel } from '../../../ui/lists/PagedListPanel.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';

interface RowIssueListProps {
  title: string;
  subtitle: string;
  issues: readonly RowIssue[];
}

export function RowIssueList({ issues, ...headerProps }: RowIssueListProps): ReactNode {
  if (issues.length === 0) return null;
  return (
    <>
      <SectionHeader {...headerProps} />
      <PagedListPanel>
        {issues.map(({ lineNumber, reason }) => (
          <ListRow key={lineNumber} title={`Line ${lineNumber}`} subtitle={reason} />
        ))}
      </PagedListPanel>
    </>
  );
}
