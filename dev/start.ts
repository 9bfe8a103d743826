import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { resolvePackagePath } from '@hakobicho/backend/core/paths';
import { SetupError } from '@hakobicho/backend/core/settings';
import { findUserByEmail } from '@hakobicho/backend/repositories/users';
import { startServer } from '@hakobicho/backend/server';
import { startPeriodicJobs } from '@hakobicho/backend/workers/periodicJobs';
import { createApiStandIns } from './apiStandIns';
import { createDatabaseIfMissing } from './database';
import { DATABASE_URL, DEVELOPMENT_SETTINGS } from './environment';
import { type CaughtMail, startMailCatcher } from './mailCatcher';
import { seedSampleData } from './sample/index';
import { SAMPLE_EMAILS } from './sample/business';
import { SAMPLE_INVITATIONS } from './sample/team';

const apiPort = process.env.PORT || '3000';
const appPort = process.env.APP_PORT || '8081';

const INSTRUCTIONS = `
はこび帳 is running.

  App  http://localhost:${appPort}
  API  http://localhost:${apiPort}/openapi.json

Register with any address, or sign in with one below. Codes are printed here.

  ${SAMPLE_EMAILS.owner}   operator on the team plan
  ${SAMPLE_EMAILS.driver}  driver of that operator
  ${SAMPLE_EMAILS.freeOwner}    operator on the free plan

Invitations to try:

  http://localhost:${appPort}/join/${SAMPLE_INVITATIONS.pending.token}  register as ${SAMPLE_INVITATIONS.pending.email}
  http://localhost:${appPort}/join/${SAMPLE_INVITATIONS.expired.token}  expired

Voice input needs a model: set SPEECH_MODEL_URL and run "npm run speech:model" (docs/assistant.md).
Press Ctrl-C to stop.
`;

function printMail({ recipients, subject, text, attachments }: CaughtMail): void {
  const attachmentLines = attachments.map(({ filename }) => `Attachment: ${filename}\n`).join('');
  console.log(`\n──── Mail to ${recipients.join(', ')}: ${subject}\n${text}${attachmentLines}────`);
  const joinPath = text?.match(/\/join\/\S+/)?.[0];
  if (joinPath) console.log(`In the browser, open http://localhost:${appPort}${joinPath}`);
}

// Metro's terminal progress bar calls Promise.withResolvers, which Node 20 lacks.
const PROMISE_POLYFILL = `Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};`;

/** Resolves when Expo exits. It inherits the terminal, so its QR code and keys work. */
async function runExpo(): Promise<void> {
  const polyfillUrl = `data:text/javascript,${encodeURIComponent(PROMISE_POLYFILL)}`;
  const nodeArguments = ['--import', polyfillUrl, resolvePackagePath('expo', 'bin/cli')];
  const expo = spawn(process.execPath, [...nodeArguments, 'start', '--port', appPort], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: apiPort,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  process.exitCode = expo.exitCode ?? 0;
}

try {
  await createDatabaseIfMissing(DATABASE_URL);
  const mail = await startMailCatcher(printMail);
  const environment = {
    ...DEVELOPMENT_SETTINGS,
    PUBLIC_URL: `http://localhost:${apiPort}`,
    FILES_DIR: join(import.meta.dirname, '../.data/files'),
    // The sample data is loaded through the API.
    RATE_LIMIT_PER_MINUTE: '100000',
    ...process.env,
    DATABASE_URL,
    SMTP_URL: mail.url,
  };
  const server = await startServer(environment, createApiStandIns(), { preloadsModels: true });
  if (!(await findUserByEmail(server.services.db, SAMPLE_EMAILS.owner))) {
    console.log('Loading the sample business…');
    await seedSampleData(server);
  }
  const stopPeriodicJobs = startPeriodicJobs(server.services);
  console.log(INSTRUCTIONS);
  await runExpo();
  await stopPeriodicJobs();
  await Promise.all([server.close(), mail.close()]);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
