import { getContractState } from '@hakobicho/domain/contracts/status';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { timingSafeEqual } from 'node:crypto';
import type { BusinessContext, PublicContext, Services } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import { computeHmac, computeSha256, generateToken } from '../../core/secrets';
import type { ContractRow } from '../../models/contracts';
import { contractRepository, findContractByLink } from '../../repositories/contracts';
import { redeemCode, sendCode } from '../auth/mailedCodes';
import { sendExternalMail } from '../externalMail';
import { buildSigningCodeMail, buildSigningRequestMail } from './mails';

const LINK_VALID_MS = 14 * DAY_MS;
export const SIGNER_SESSION_SECONDS = 2 * 3600;

export const buildSigningPath = (token: string): string => `/sign/${token}`;

/** The new link replaces the previous one only after it has been delivered. */
export async function mailSigningLink(context: BusinessContext, contract: ContractRow): Promise<ContractRow> {
  const token = generateToken();
  const url = context.settings.PUBLIC_URL + buildSigningPath(token);
  const linkExpiresAt = addMilliseconds(context.now(), LINK_VALID_MS);
  await sendExternalMail(context, {
    to: contract.counterpartyEmail,
    ...buildSigningRequestMail(contract, url, linkExpiresAt),
  });
  return contractRepository.update(context, contract.id, {
    linkTokenHash: computeSha256(token),
    linkExpiresAt,
  });
}

export async function getContractByLink({ db, now }: Services, token: string): Promise<ContractRow> {
  const contract = requireFound(await findContractByLink(db, computeSha256(token)));
  const isExpired = requireFound(contract.linkExpiresAt) <= now().toISOString();
  if (isExpired || getContractState(contract) === 'withdrawn') {
    throw new AppError('contract_link_expired', 'The signing link has expired or its contract is withdrawn');
  }
  return contract;
}

const getCodeRecipient = ({
  publicId,
  counterpartyEmail,
}: ContractRow): { purpose: string; email: string } => ({
  purpose: `contract ${publicId}`,
  email: counterpartyEmail,
});

export function sendSigningCode(context: PublicContext, contract: ContractRow): Promise<void> {
  return sendCode(context, getCodeRecipient(contract), (code) => buildSigningCodeMail(contract, code));
}

/** `<expiresAtMs>.<HMAC>`. The HMAC covers the link, so a new link ends the session. */
function buildSessionToken({ settings }: Services, contract: ContractRow, expiresAtMs: number): string {
  const hmac = computeHmac(
    settings.APP_SECRET,
    'signer_session',
    String(contract.linkTokenHash),
    String(expiresAtMs),
  );
  return `${expiresAtMs}.${hmac}`;
}

/** Exchanges the mailed `code` for a session token. */
export async function startSignerSession(
  context: PublicContext,
  contract: ContractRow,
  code: string,
): Promise<string> {
  await redeemCode(context, getCodeRecipient(contract), code);
  return buildSessionToken(context, contract, context.now().getTime() + SIGNER_SESSION_SECONDS * 1000);
}

export function isSignerSessionValid(
  services: Services,
  contract: ContractRow,
  sessionToken: string,
): boolean {
  const expiresAtMs = Number.parseInt(sessionToken, 10);
  const actual = Buffer.from(sessionToken);
  const expected = Buffer.from(buildSessionToken(services, contract, expiresAtMs));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && expiresAtMs > services.now().getTime();
}
