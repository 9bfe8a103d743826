import { timingSafeEqual } from 'node:crypto';
import type { User } from '@hakobicho/domain/contract/auth';
import { MINUTE_MS } from '@hakobicho/domain/dates';
import { z } from 'zod';
import type { Services, UserContext } from '../../core/context';
import { computeHmac } from '../../core/secrets';
import type { RateLimit } from '../../database/rateLimits';
import { findCaller } from '../../repositories/callers';

export const EXPORT_PATH = '/account-export';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;
const DOWNLOADS_PER_HOUR: RateLimit = { name: 'account_export', points: 10, seconds: 3600 };

const hexDigest = z.string().regex(/^[0-9a-f]{64}$/);
const linkQuery = z.object({ session: hexDigest, expires: z.string(), signature: hexDigest });

function signLink({ settings }: Services, session: string, expires: string): string {
  return computeHmac(settings.APP_SECRET, EXPORT_PATH, session, expires);
}

/** The link names the session by its token's hash, so signing out revokes it. */
export function createExportLink(context: UserContext): { path: string } {
  const session = context.tokenHash;
  const expires = String(context.now().getTime() + LINK_LIFETIME_MS);
  return {
    path: `${EXPORT_PATH}?${new URLSearchParams({ session, expires, signature: signLink(context, session, expires) })}`,
  };
}

/** Returns undefined unless `query` is that of a valid, unexpired link. */
export async function findExportUser(services: Services, query: unknown): Promise<User | undefined> {
  const { data: link } = linkQuery.safeParse(query);
  if (!link || Number(link.expires) < services.now().getTime()) return undefined;
  const expectedSignature = signLink(services, link.session, link.expires);
  if (!timingSafeEqual(Buffer.from(link.signature), Buffer.from(expectedSignature))) return undefined;
  const user = await findCaller(services.db, link.session, null);
  if (user) await services.rateLimits.consume(DOWNLOADS_PER_HOUR, user.id);
  return user;
}
