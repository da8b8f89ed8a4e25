import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 8;

function createUrlSchema(isValid: (url: string) => boolean, example: string) {
  const error = `must be a URL such as ${example}`;
  return z.string({ error: `is not set; it ${error}` }).refine(isValid, { error });
}

/** pg also accepts `postgres://user@/name`, which is not a valid WHATWG URL. */
const isPostgresUrl = (url: string) => /^postgres(ql)?:\/\//.test(url);
const isSmtpUrl = (url: string) => /^smtps?:\/\/./.test(url) && URL.canParse(url);
const isHttpUrl = (url: string) => /^https?:\/\//.test(url) && URL.canParse(url);
const isOrigin = (origin: string) => URL.parse(origin)?.origin === origin;

function createIntegerSchema(min: number, max: number, defaultValue: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .int({ error })
    .min(min, { error })
    .max(max, { error })
    .default(defaultValue);
}

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(isPostgresUrl, 'postgres://user:password@host/cleartide'),
  AUTH_SECRET: z
    .string({ error: 'is not set; generate one with: openssl rand -base64 48' })
    .min(MIN_SECRET_LENGTH, {
      error: `must have at least ${MIN_SECRET_LENGTH} characters`,
      abort: true,
    })
    .refine((secret) => new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS, {
      error: `must have at least ${MIN_SECRET_DISTINCT_CHARACTERS} distinct characters`,
    }),
  SMTP_URL: createUrlSchema(isSmtpUrl, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z
    .string({ error: 'is not set; it must be the sender address of e-mail' })
    .includes('@', { error: 'must contain an e-mail address' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535, 4000),
  TRUST_PROXY: createIntegerSchema(0, 10, 0),
  DATABASE_POOL_SIZE: createIntegerSchema(4, 500, 16),
  SMS_WEBHOOK_URL: createUrlSchema(isHttpUrl, 'https://sms.example.org/send').optional(),
  PUBLIC_URL: createUrlSchema(isHttpUrl, 'https://cleartide.example.org').optional(),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .refine((origins) => origins.every(isOrigin), {
      error: 'must be a comma-separated list of origins such as https://app.example.org',
    })
    .default([]),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], { error: 'must be info, warn, error or silent' })
    .default('info'),
});

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(['invalid settings', ...lines].join('\n'));
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** Reads the settings, or throws an error that names every missing or invalid variable. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUST_PROXY,
    smsWebhookUrl: variables.SMS_WEBHOOK_URL,
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, ''),
    corsOrigins: variables.CORS_ORIGINS,
    logLevel: variables.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
