import type pg from 'pg';
import type { Config } from '../config.ts';
import type { AnalysisEngine } from './analysisEngine.ts';
import { LlmAnalysisEngine } from './llm/llmAnalysisEngine.ts';
import { RangeAnalysisEngine } from './rangeAnalysisEngine.ts';

export function createAnalysisEngine(config: Config, pool: pg.Pool): AnalysisEngine {
  const threadCount = config.ANALYSIS_THREAD_COUNT;
  const rangeEngine = new RangeAnalysisEngine({ minThreads: threadCount, maxThreads: threadCount });
  if (!config.LLM_PROVIDER_NAME || !config.LLM_BASE_URL || !config.LLM_MODEL) return rangeEngine;
  return new LlmAnalysisEngine(rangeEngine, pool, {
    providerName: config.LLM_PROVIDER_NAME,
    baseUrl: config.LLM_BASE_URL,
    apiKey: config.LLM_API_KEY,
    modelId: config.LLM_MODEL,
    dailyRequestCap: config.LLM_DAILY_REQUEST_CAP,
  });
}
