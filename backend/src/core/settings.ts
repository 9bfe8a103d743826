import { z } from 'zod';

const settings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  APP_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  FILES_DIR: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  TRUSTED_PROXIES: z.string().default('loopback'),
  /** Receives reports of job posts. Defaults to MAIL_FROM. */
  REPORT_EMAIL: z.email().optional(),
  /** Lets iOS open invitation links in the app. */
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  /** Lets Android open invitation links in the app: comma-separated SHA-256 signing fingerprints. */
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
    .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)))
    .optional(),
  /** The App Store page that the invitation page links to. */
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Settings = z.output<typeof settings>;
export type Environment = Record<string, string | undefined>;

/** Aborts start-up with a message for the operator instead of a stack trace. */
export class SetupError extends Error {}

/** Reads a group of settings, naming every one that is wrong. An empty value counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given, { error: z.locales.en().localeError });
  if (!result.success) throw new SetupError(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export const readSettings = (environment: Environment): Settings => parseSettings(settings, environment);
