import { availableParallelism } from 'node:os';
import { number, type NumberSchema, object, string } from 'yup';

type Environment = Readonly<Record<string, string | undefined>>;

/** Shared among the workers by default. PostgreSQL allows 100 connections unless configured. */
const DEFAULT_CONNECTION_COUNT = 20;

export interface ServerConfig {
  readonly databaseUrl: string;
  readonly host: string;
  readonly port: number;
  readonly workerCount: number;
  /** For each worker. */
  readonly poolSize: number;
  readonly statementTimeoutMs: number;
  readonly rateLimitPerMinute: number;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` header is used. */
  readonly trustedProxies: string[];
  /** An empty list allows every origin. */
  readonly corsOrigins: string[];
  readonly logLevel: string;
}

function createIntegerSchema(minimum: number): NumberSchema {
  return number()
    .typeError('${path} must be an integer, received "${originalValue}"')
    .integer()
    .min(minimum);
}

const environmentSchema = object({
  HOST: string().default('127.0.0.1'),
  PORT: createIntegerSchema(0).max(65_535).default(8080),
  WORKER_COUNT: createIntegerSchema(1).default(availableParallelism()),
  DATABASE_POOL_SIZE: createIntegerSchema(1),
  STATEMENT_TIMEOUT_MS: createIntegerSchema(1).default(2000),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1).default(600),
  TRUSTED_PROXIES: string().default(''),
  CORS_ORIGINS: string().default(''),
  LOG_LEVEL: string().oneOf(['info', 'warn', 'error', 'silent']).default('info'),
});

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

export function readDatabaseUrl(environment: Environment): string {
  const databaseUrl = environment.DATABASE_URL ?? '';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error('DATABASE_URL must be set to a URL such as postgres://user@localhost/geocoder');
  }
  return databaseUrl;
}

/** An empty variable counts as unset. Throws an error that names the invalid variable. */
export function readServerConfig(environment: Environment): ServerConfig {
  const variables = environmentSchema.validateSync(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  return {
    databaseUrl: readDatabaseUrl(environment),
    host: variables.HOST,
    port: variables.PORT,
    workerCount: variables.WORKER_COUNT,
    poolSize:
      variables.DATABASE_POOL_SIZE ?? Math.ceil(DEFAULT_CONNECTION_COUNT / variables.WORKER_COUNT),
    statementTimeoutMs: variables.STATEMENT_TIMEOUT_MS,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: splitList(variables.TRUSTED_PROXIES),
    corsOrigins: splitList(variables.CORS_ORIGINS),
    logLevel: variables.LOG_LEVEL,
  };
}
