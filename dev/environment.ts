import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const envFile = fileURLToPath(new URL('../.env', import.meta.url));
if (existsSync(envFile)) process.loadEnvFile(envFile);

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/hakobicho';

/** Settings for development and tests. A release has no defaults for these. */
export const DEVELOPMENT_SETTINGS = {
  MAIL_FROM: 'はこび帳 <no-reply@hakobicho.example>',
  APP_SECRET: 'development-secret-never-used-in-a-release',
};
