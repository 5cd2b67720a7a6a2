import { formatDeviceDate } from '@poker-journal/journal/time/format';
import type { Analysis } from '@poker-journal/storage/analyses/analyses';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import { isWaitingForNetwork } from '@poker-journal/storage/requests/requestQueue';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { RowChevron } from '../../ui/lists/RowAccessories.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { DecisionScorePicker } from './DecisionScorePicker.tsx';
import { useAnalysisListQuery } from './queries.ts';
import { formatAnalysisName } from './style/styleNames.ts';

const STATUS_BADGES = {
  queued: { label: 'Queued', color: 'info' },
  running: { label: 'Running', color: 'accentText' },
  failed: { label: 'Failed', color: 'loss' },
  done: { label: 'Done', color: 'textSecondary' },
} as const;

function formatSubtitle(analysis: Analysis, record: HandRecord): string {
  if (analysis.status !== 'done' && isWaitingForNetwork(analysis)) return 'Will run when online';
  const date = formatDeviceDate(analysis.createdAt);
  return analysis.handVersion === record.version ? date : `${date} · Before your edit`;
}

/** The past analyses and the decision score, in Hand detail. */
export function AnalysisSection({ record }: { record: HandRecord }): ReactNode {
  const router = useRouter();
  const analyses = useAnalysisListQuery(record.id) ?? [];
  const currentAnalysis = analyses
    .filter((analysis) => analysis.status === 'done')
    .find((analysis) => analysis.handVersion === record.version);

  return (
    <>
      {analyses.length > 0 && <SectionHeader title="Analyses" />}
      <ListPanel>
        {analyses.map((analysis) => {
          const title = formatAnalysisName(analysis, analyses);
          const subtitle = formatSubtitle(analysis, record);
          const badge = STATUS_BADGES[analysis.status];
          return (
            <ListRow
              key={analysis.id}
              title={title}
              subtitle={subtitle}
              label={`${title}, ${subtitle}, ${badge.label}`}
              onPress={() =>
                router.navigate(`/hand/${record.id}/analysis?analysisId=${analysis.id}`)
              }
              trailing={
                <Row>
                  <Badge {...badge} />
                  <RowChevron />
                </Row>
              }
            />
          );
        })}
      </ListPanel>
      {(currentAnalysis !== undefined || record.decisionScore !== null) && (
        <DecisionScorePicker
          record={record}
          suggestedScore={currentAnalysis?.response.suggestedScore ?? null}
        />
      )}
    </>
  );
}
