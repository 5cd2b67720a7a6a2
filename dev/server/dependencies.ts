import { RangeAnalysisEngine } from '@poker-journal/server/analysis/rangeAnalysisEngine';
import type { AppDependencies } from '@poker-journal/server/app';
import { createAppleIdClient } from '@poker-journal/server/auth/appleIdClient';
import { DEFAULT_ANALYSIS_THREAD_COUNT } from '@poker-journal/server/config';
import type { DatabaseConnection } from '@poker-journal/server/database/connection';
import { createAppStoreVerifier } from '@poker-journal/server/entitlements/appStoreVerifier';
import { RuleBasedVoiceExtractor } from '@poker-journal/server/voice/ruleBasedVoiceExtractor';
import { createFakeApple, type FakeApple } from './apple/fakeApple.ts';

export interface DevDependencies extends AppDependencies {
  /** Signs the credentials and transactions that appleId and appStore accept. */
  fakeApple: FakeApple;
}

/** The server's dependencies for development, tests and benchmarks. */
export async function createDevDependencies(
  connection: DatabaseConnection,
): Promise<DevDependencies> {
  const fakeApple = await createFakeApple();
  return {
    connection,
    getNow: Date.now,
    tokenSecret: 'development-only-token-secret-0123456789',
    logLevel: 'warn',
    // Every local client shares one address.
    rateLimitMultiplier: 1_000,
    analysisEngine: new RangeAnalysisEngine({
      minThreads: 0,
      maxThreads: DEFAULT_ANALYSIS_THREAD_COUNT,
    }),
    voiceExtractor: new RuleBasedVoiceExtractor(),
    fakeApple,
    appleId: createAppleIdClient(fakeApple.appleId.clientOptions),
    appStore: createAppStoreVerifier(fakeApple.appStore.verifierOptions),
    mailer: { sendMail: () => Promise.resolve() },
  };
}
