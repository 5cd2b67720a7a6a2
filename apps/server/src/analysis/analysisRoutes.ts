import { ANALYZE_HAND, GET_ANALYSIS_PROVIDER } from '@poker-journal/api/analysis';
import { HOUR_SECONDS } from '../http/rateLimits.ts';
import type { Router } from '../http/router.ts';
import type { AnalysisEngine } from './analysisEngine.ts';

export function addAnalysisRoutes(router: Router, engine: AnalysisEngine): void {
  router.addRoute(ANALYZE_HAND, {
    tokenLimit: { requestCount: 120, windowSeconds: HOUR_SECONDS },
    addressLimit: { requestCount: 1_200, windowSeconds: HOUR_SECONDS },
    handleRequest: ({ input, log }) => engine.analyzeHand(input, log),
  });
  router.addRoute(GET_ANALYSIS_PROVIDER, {
    handleRequest: () => Promise.resolve({ providerName: engine.providerName }),
  });
}
