import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { PublicContext, Services } from '../../../core/context';
import type { ContractRow } from '../../../models/contracts';
import {
  buildSigningPath,
  getContractByLink,
  isSignerSessionValid,
  SIGNER_SESSION_SECONDS,
} from '../../../services/contracts/links';

const COOKIE_NAME = 'signer_session';
const COOKIE_PATTERN = new RegExp(`(?:^|; )${COOKIE_NAME}=([\\w.]+)`);

// Browsers submit a line break as CRLF, but count it as one character against `maxlength`.
const fieldValue = z.string().overwrite((value) => value.replaceAll('\r\n', '\n'));
const formFields = z.record(z.string(), fieldValue).catch({});

/** One request to a valid signing link. */
export interface Visit {
  context: PublicContext;
  contract: ContractRow;
  /** The link's path, token included. */
  path: string;
  /** This browser has entered the mailed code. */
  isVerified: boolean;
  /** The submitted fields, not yet validated. */
  form: Partial<Record<string, string>>;
  errorMessage?: string;
}

export async function loadVisit(
  services: Services,
  { params, headers, body, ip }: FastifyRequest,
): Promise<Visit> {
  const { token } = params as { token: string };
  const contract = await getContractByLink(services, token);
  const sessionToken = COOKIE_PATTERN.exec(headers.cookie ?? '')?.[1] ?? '';
  return {
    context: { ...services, ip },
    contract,
    path: buildSigningPath(token),
    isVerified: isSignerSessionValid(services, contract, sessionToken),
    form: formFields.parse(body),
  };
}

export function buildSessionCookie({ context, path }: Visit, sessionToken: string): string {
  const cookie = `${COOKIE_NAME}=${sessionToken}; Path=${path}; Max-Age=${SIGNER_SESSION_SECONDS}; HttpOnly; SameSite=Lax`;
  return context.settings.PUBLIC_URL.startsWith('https:') ? `${cookie}; Secure` : cookie;
}
