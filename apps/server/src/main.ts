import { createAccountAdapters } from './accounts/accountAdapters.ts';
import { createAnalysisEngine } from './analysis/createAnalysisEngine.ts';
import { createApp } from './app.ts';
import { ConfigError, hasAccountVariables, parseConfig } from './config.ts';
import { openDatabase } from './database/connection.ts';
import { closeOnSignal } from './shutdown.ts';
import { RuleBasedVoiceExtractor } from './voice/ruleBasedVoiceExtractor.ts';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const connection = await openDatabase(config.DATABASE_URL).catch(
    (error: NodeJS.ErrnoException) => {
      throw new ConfigError(`Cannot open DATABASE_URL: ${error.message || error.code}`);
    },
  );

  const app = createApp({
    ...(hasAccountVariables(config) ? createAccountAdapters(config) : {}),
    connection,
    getNow: Date.now,
    tokenSecret: config.TOKEN_SECRET,
    logLevel: config.LOG_LEVEL,
    trustedProxies: config.TRUSTED_PROXIES,
    rateLimitMultiplier: config.RATE_LIMIT_MULTIPLIER,
    analysisEngine: createAnalysisEngine(config, connection.pool),
    voiceExtractor: new RuleBasedVoiceExtractor(),
  });
  app.addHook('onClose', connection.closeConnection);
  closeOnSignal(app);
  await app.listen({ host: config.HOST, port: config.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
