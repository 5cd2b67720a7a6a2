import type { AnalysisLength, Perspective } from '@poker-journal/api/analysis';
import type { Analysis } from '@poker-journal/storage/analyses/analyses';

export const PERSPECTIVE_NAMES: Record<Perspective, string> = {
  coach: 'Coach',
  opponent: 'Opponent view',
  math: 'Math',
};

export const LENGTH_NAMES: Record<AnalysisLength, string> = {
  brief: 'Brief',
  standard: 'Standard',
  deep: 'Deep',
};

function formatStyle({ style }: Analysis): string {
  return `${PERSPECTIVE_NAMES[style.perspective]} · ${LENGTH_NAMES[style.length]}`;
}

/** Returns "Math · Brief", or "Math · Brief (2)" for its second run. analyses is latest first. */
export function formatAnalysisName(analysis: Analysis, analyses: Analysis[]): string {
  const name = formatStyle(analysis);
  const runNumber = analyses
    .slice(analyses.indexOf(analysis))
    .filter((other) => formatStyle(other) === name).length;
  return runNumber > 1 ? `${name} (${runNumber})` : name;
}
