import type { AnalysisStyle } from '@poker-journal/api/analysis';
import type { LocalValue } from '../localValues.ts';

export const LAST_ANALYSIS_STYLE: LocalValue<AnalysisStyle> = {
  key: 'last_analysis_style',
  defaultValue: { perspective: 'coach', length: 'standard' },
};

/** The name of the language model provider that the player agreed to, or null. */
export const CONSENTED_PROVIDER: LocalValue<string | null> = {
  key: 'consented_analysis_provider',
  defaultValue: null,
};
