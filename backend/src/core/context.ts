import type { User } from '@hakobicho/domain/contract/auth';
import type { Role } from '@hakobicho/domain/contract/members';
import type { Instant } from '@hakobicho/domain/dates';
import type { Plan } from '@hakobicho/domain/plans';
import type { Logger } from 'pino';
import type { FileStore } from '../adapters/files';
import type { Mailer } from '../adapters/mail';
import type { PdfRenderer } from '../adapters/pdf';
import type { StoreVerifier } from '../adapters/stores/verifier';
import type { ReceiptRecognizer } from '../adapters/recognition/recognizer';
import type { Transcriber } from '../adapters/speech/transcriber';
import type { LanguageModelClient } from '../adapters/languageModel';
import type { SpreadsheetReader } from '../adapters/spreadsheet/reader';
import type { Db } from '../database/connection';
import type { RateLimits } from '../database/rateLimits';
import type { Settings } from './settings';

/** All I/O dependencies. An entry point builds these and injects them into the app. */
export interface Services {
  settings: Settings;
  log: Logger;
  now: () => Date;
  db: Db;
  rateLimits: RateLimits;
  mailer: Mailer;
  files: FileStore;
  pdf: PdfRenderer;
  spreadsheetReader: SpreadsheetReader;
  stores: StoreVerifier;
  receiptRecognizer: ReceiptRecognizer;
  transcriber: Transcriber;
  languageModel: LanguageModelClient;
}

/** Every API instance runs each job once a minute, so jobs must be idempotent. */
export type PeriodicJob = (services: Services) => Promise<unknown>;

export interface PublicContext extends Services {
  ip: string;
  /** The raw header, set on public routes, whose handlers authenticate the sender themselves. */
  authorization?: string;
}

export interface UserContext extends PublicContext {
  user: User;
  /** Identifies the session of this request. */
  tokenHash: string;
}

export interface BusinessContext extends UserContext {
  businessId: string;
  role: Role;
  plan: Plan;
  /** Set for a former member, whom only routes marked `formerMembers` authorize. */
  removedAt: Instant | null;
}
