import type { AnalysisRequest, AnalysisResponse } from '@poker-journal/api/analysis';

export interface WarningLogger {
  warn: (message: string) => void;
}

export interface AnalysisEngine {
  /** The third party that receives the hands of consenting players, or null if there is none. */
  readonly providerName: string | null;
  /** request.hand has been replayed and is legal. */
  analyzeHand: (request: AnalysisRequest, log: WarningLogger) => Promise<AnalysisResponse>;
}
