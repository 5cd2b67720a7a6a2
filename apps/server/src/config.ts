import { availableParallelism } from 'node:os';
import { MAX_PROVIDER_NAME_LENGTH } from '@poker-journal/api/analysis';
import Joi from 'joi';

const LOG_LEVELS = ['error', 'warn', 'info', 'silent'] as const;
const MIN_SECRET_LENGTH = 32;
/** One core is left for the event loop. */
export const DEFAULT_ANALYSIS_THREAD_COUNT = Math.min(Math.max(availableParallelism() - 1, 1), 8);

export type LogLevel = (typeof LOG_LEVELS)[number];

// Each group is set in full or not at all. The account routes need both.
export const APPLE_VARIABLE_NAMES = [
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY_FILE',
  'APPLE_ROOT_CERTIFICATE_FILE',
] as const;
export const MAIL_VARIABLE_NAMES = ['SMTP_URL', 'MAIL_SENDER'] as const;

type AccountVariables = Record<
  (typeof APPLE_VARIABLE_NAMES | typeof MAIL_VARIABLE_NAMES)[number],
  string
>;

/** The validated environment variables. docs/server.md describes each. */
export interface Config extends Partial<AccountVariables> {
  DATABASE_URL: string;
  TOKEN_SECRET: string;
  HOST: string;
  PORT: number;
  LOG_LEVEL: LogLevel;
  TRUSTED_PROXIES?: string;
  RATE_LIMIT_MULTIPLIER: number;
  ANALYSIS_THREAD_COUNT: number;
  LLM_PROVIDER_NAME?: string;
  LLM_BASE_URL?: string;
  LLM_MODEL?: string;
  LLM_API_KEY?: string;
  LLM_DAILY_REQUEST_CAP: number;
  APPLE_BUNDLE_ID: string;
}

export type AccountConfig = Config & AccountVariables;

const configSchema = Joi.object<Config>({
  DATABASE_URL: Joi.string()
    .uri({ scheme: ['postgres', 'postgresql'] })
    .required(),
  TOKEN_SECRET: Joi.string().min(MIN_SECRET_LENGTH).required(),
  HOST: Joi.string().hostname().default('0.0.0.0'),
  PORT: Joi.number().port().default(3000),
  LOG_LEVEL: Joi.valid(...LOG_LEVELS).default('info'),
  TRUSTED_PROXIES: Joi.string(),
  RATE_LIMIT_MULTIPLIER: Joi.number().positive().default(1),
  ANALYSIS_THREAD_COUNT: Joi.number().integer().min(1).default(DEFAULT_ANALYSIS_THREAD_COUNT),
  LLM_PROVIDER_NAME: Joi.string().max(MAX_PROVIDER_NAME_LENGTH),
  LLM_BASE_URL: Joi.string().uri({ scheme: ['http', 'https'] }),
  LLM_MODEL: Joi.string(),
  LLM_API_KEY: Joi.string(),
  LLM_DAILY_REQUEST_CAP: Joi.number().integer().min(1).default(1_000),
  APPLE_BUNDLE_ID: Joi.string().default('com.pokerjournal.app'),
  APPLE_TEAM_ID: Joi.string(),
  APPLE_KEY_ID: Joi.string(),
  APPLE_PRIVATE_KEY_FILE: Joi.string(),
  APPLE_ROOT_CERTIFICATE_FILE: Joi.string(),
  SMTP_URL: Joi.string().uri({ scheme: ['smtp', 'smtps'] }),
  MAIL_SENDER: Joi.string(),
})
  .and('LLM_PROVIDER_NAME', 'LLM_BASE_URL', 'LLM_MODEL')
  .and(...APPLE_VARIABLE_NAMES)
  .and(...MAIL_VARIABLE_NAMES)
  .label('environment');

export class ConfigError extends Error {
  override name = 'ConfigError';
}

/** Throws a ConfigError that names every invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.validate(variables, { abortEarly: false, stripUnknown: true });
  // The joi error is not attached as a cause: it holds the whole environment.
  if (result.error) throw new ConfigError(`Invalid configuration: ${result.error.message}`);
  return result.value;
}

export function hasAccountVariables(config: Config): config is AccountConfig {
  return [...APPLE_VARIABLE_NAMES, ...MAIL_VARIABLE_NAMES].every(
    (name) => config[name] !== undefined,
  );
}
