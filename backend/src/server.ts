import type { AddressInfo } from 'node:net';
import { createDiskFileStore } from './adapters/files';
import { createSmtpMailer } from './adapters/mail';
import { createPdfRenderer } from './adapters/pdf';
import { createStoreVerifier } from './adapters/stores/verifier';
import { createReceiptRecognizer } from './adapters/recognition/recognizer';
import { createTranscriber } from './adapters/speech/transcriber';
import { createLanguageModelClient } from './adapters/languageModel';
import { createSpreadsheetReader } from './adapters/spreadsheet/reader';
import { buildApp } from './app';
import type { Services } from './core/context';
import { createLogger } from './core/log';
import { type Environment, readSettings } from './core/settings';
import { createDb, migrateDatabase, openPool } from './database/connection';
import { createRateLimits } from './database/rateLimits';

export interface Server {
  services: Services;
  port: number;
  /** Drains in-flight requests, then closes the pool and the workers. */
  close(): Promise<void>;
}

/** Validates the settings, migrates and listens. A service in `overrides` replaces the default one. */
export async function startServer(
  environment: Environment,
  overrides: Partial<Services> = {},
  { preloadsModels = false } = {},
): Promise<Server> {
  const settings = readSettings(environment);
  await migrateDatabase(settings.DATABASE_URL);

  const log = overrides.log ?? createLogger(settings.LOG_LEVEL);
  const pool = openPool(settings, log);
  const workers = {
    pdf: createPdfRenderer(),
    spreadsheetReader: createSpreadsheetReader(),
    receiptRecognizer: createReceiptRecognizer(environment),
    transcriber: createTranscriber(environment),
  };
  const services: Services = {
    settings,
    log,
    now: () => new Date(),
    db: createDb(pool),
    rateLimits: createRateLimits(pool),
    mailer: createSmtpMailer(settings),
    files: createDiskFileStore(settings.FILES_DIR),
    stores: createStoreVerifier(environment),
    languageModel: createLanguageModelClient(environment),
    ...workers,
    ...overrides,
  };

  const app = await buildApp(services);
  if (preloadsModels) {
    // Without the engine the API still runs, and receipts fall back to manual entry.
    await services.receiptRecognizer
      .loadModels()
      .catch((error: unknown) => log.warn({ error }, 'Receipt recognition models failed to load'));
  }
  await app.listen({ port: settings.PORT, host: settings.HOST });
  return {
    services,
    port: (app.server.address() as AddressInfo).port,
    async close() {
      await app.close();
      await Promise.all([pool.end(), ...Object.values(workers).map((worker) => worker.close())]);
    },
  };
}
