import type { AnalysisRequest, AnalysisResponse } from '@poker-journal/api/analysis';
import { Piscina } from 'piscina';
import { createOverloadError } from '../http/httpError.ts';
import type { AnalysisEngine } from './analysisEngine.ts';
import type { AnalysisResult, AnalysisTask } from './analysisWorker.ts';

/** Running and waiting analyses. The bound limits memory under overload. */
const MAX_PENDING_COUNT_PER_THREAD = 32;
/** Far below the app's timeout, because the app retries after a 503 and not after a timeout. */
const QUEUE_TIMEOUT_MS = 15_000;
const MAX_THREAD_HEAP_MB = 256;

export interface ThreadCounts {
  /** Started at once. The others start on demand. */
  minThreads: number;
  maxThreads: number;
}

/** Runs analyzeHand and formatAnalysis in worker threads. It needs no key and no model. */
export class RangeAnalysisEngine implements AnalysisEngine {
  readonly providerName = null;
  readonly #threadPool: Piscina<AnalysisTask, AnalysisResult | null>;
  readonly #maxPendingCount: number;
  #pendingCount = 0;

  constructor(threadCounts: ThreadCounts) {
    this.#maxPendingCount = threadCounts.maxThreads * MAX_PENDING_COUNT_PER_THREAD;
    // An idle thread does not keep the process alive, so the pool needs no closing.
    this.#threadPool = new Piscina({
      ...threadCounts,
      filename: new URL('./analysisWorker.ts', import.meta.url).href,
      idleTimeout: Infinity,
      stricterFIFO: true,
      resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
    });
  }

  async analyzeHand(request: AnalysisRequest): Promise<AnalysisResponse> {
    const { response } = await this.runAnalysis(request);
    return response;
  }

  /** Returns the response with its structured analysis. Throws a 503 HttpError under overload. */
  async runAnalysis(request: AnalysisRequest): Promise<AnalysisResult> {
    if (this.#pendingCount >= this.#maxPendingCount) {
      throw createOverloadError(`${this.#pendingCount} analyses are pending`);
    }
    this.#pendingCount++;
    try {
      // A running task has no timeout: the action limit bounds it, and aborting restarts its thread.
      const startDeadline = Date.now() + QUEUE_TIMEOUT_MS;
      const result = await this.#threadPool.run({ request, startDeadline });
      if (result === null)
        throw createOverloadError(`No thread was free for ${QUEUE_TIMEOUT_MS} ms`);
      return result;
    } finally {
      this.#pendingCount--;
    }
  }
}
