import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { AnalysisRequest, AnalysisResponse, StreetTexts } from '@poker-journal/api/analysis';
import { APICallError, generateText, Output, type LanguageModel } from 'ai';
import type pg from 'pg';
import { HttpError } from '../../http/httpError.ts';
import { createRateLimiter, DAY_SECONDS, type RateLimiter } from '../../http/rateLimits.ts';
import type { AnalysisEngine, WarningLogger } from '../analysisEngine.ts';
import type { RangeAnalysisEngine } from '../rangeAnalysisEngine.ts';
import { createOutputSchema } from './outputSchema.ts';
import { buildInstructions, buildPrompt, listStreetFacts, type StreetFacts } from './prompt.ts';

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_OUTPUT_TOKEN_COUNT = 4_000;

export interface LlmOptions {
  /** Shown to the player, who must agree to this name. */
  providerName: string;
  baseUrl: string;
  apiKey?: string;
  modelId: string;
  /** Across all players and replicas. */
  dailyRequestCap: number;
  timeoutMs?: number;
}

/** Has a language model write the text of each street. Everything else is the range engine's. */
export class LlmAnalysisEngine implements AnalysisEngine {
  readonly providerName: string;
  readonly #rangeEngine: RangeAnalysisEngine;
  readonly #model: LanguageModel;
  readonly #dailyLimiter: RateLimiter;
  readonly #timeoutMs: number;

  constructor(rangeEngine: RangeAnalysisEngine, pool: pg.Pool, options: LlmOptions) {
    this.providerName = options.providerName;
    this.#rangeEngine = rangeEngine;
    this.#timeoutMs = options.timeoutMs ?? DEFAULT_TIMEOUT_MS;
    this.#dailyLimiter = createRateLimiter(pool, 'language model', {
      requestCount: options.dailyRequestCap,
      windowSeconds: DAY_SECONDS,
    });
    this.#model = createOpenAICompatible({
      name: 'analysis',
      baseURL: options.baseUrl,
      apiKey: options.apiKey,
      supportsStructuredOutputs: true,
    }).chatModel(options.modelId);
  }

  /** Keeps the range engine's text without consent, past the daily cap and on any failure. */
  async analyzeHand(request: AnalysisRequest, log: WarningLogger): Promise<AnalysisResponse> {
    const result = await this.#rangeEngine.runAnalysis(request);
    const hasConsent = request.consentedProvider === this.providerName;
    if (!hasConsent || result.response.decisions.length === 0) return result.response;
    try {
      await this.#dailyLimiter.countRequest('all');
      const streets = await this.#generateStreetTexts(request, listStreetFacts(request, result));
      return { ...result.response, streets, engine: 'llm' };
    } catch (error) {
      log.warn(`The language model's text was not used: ${describeFailure(error)}`);
      return result.response;
    }
  }

  async #generateStreetTexts(
    request: AnalysisRequest,
    streets: StreetFacts[],
  ): Promise<StreetTexts> {
    const { output } = await generateText({
      model: this.#model,
      instructions: buildInstructions(request),
      prompt: buildPrompt(request, streets),
      output: Output.object({ schema: createOutputSchema(streets) }),
      maxOutputTokens: MAX_OUTPUT_TOKEN_COUNT,
      maxRetries: 0,
      abortSignal: AbortSignal.timeout(this.#timeoutMs),
    });
    return output;
  }
}

/** Leaves out a provider's error message, which can quote the hand or the notes. */
function describeFailure(error: unknown): string {
  if (error instanceof HttpError) return 'the daily request cap is reached';
  if (APICallError.isInstance(error)) return `HTTP status ${error.statusCode ?? 'missing'}`;
  return error instanceof Error ? error.name : 'unknown error';
}
