import { id } from '@hakobicho/domain/contract/fields';
import type { Route } from '@hakobicho/domain/contract/route';
import { getEffectivePlan } from '@hakobicho/domain/plans';
import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { BusinessContext, PublicContext, Services, UserContext } from '../core/context';
import { AppError, createNotFoundError } from '../core/errors';
import { computeSha256 } from '../core/secrets';
import { consumeOrThrow } from '../database/rateLimits';
import { resumeSession } from '../services/auth/sessions';
import { requireFeature } from '../services/planGate';

export type AnyContext = PublicContext | UserContext | BusinessContext;
export type Authorize = (route: Route, request: FastifyRequest) => Promise<AnyContext>;

const optionalId = id.optional();

/** Applies a route's access rule, before its body is read. */
export function createAuthorizer(services: Services): Authorize {
  // Counted in memory per instance: a shared counter would add a database write to every request.
  const limiter = new RateLimiterMemory({ points: services.settings.RATE_LIMIT_PER_MINUTE, duration: 60 });

  return async (route, { headers, ip, params }) => {
    if (route.access === 'public') return { ip, authorization: headers.authorization, ...services };

    const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
    if (!token) throw new AppError('unauthorized', 'Bearer token is missing, unknown or expired');
    const tokenHash = computeSha256(token);
    const businessId = optionalId.safeParse((params as { businessId?: string }).businessId).data ?? null;
    const caller = await resumeSession(services, tokenHash, businessId);
    await consumeOrThrow(limiter, caller.id);
    const user = { id: caller.id, email: caller.email, displayName: caller.displayName };
    if (route.access === 'user') return { ip, user, tokenHash, ...services };

    const { role, status, removedAt, planExpiresAt, trialEndsAt } = caller;
    const isAuthorized = status === 'active' || (status === 'removed' && route.formerMembers);
    if (!isAuthorized || !businessId || !role || !caller.plan) throw createNotFoundError();
    if (route.access === 'admin' && role !== 'admin')
      throw new AppError('forbidden', `Route requires role admin, got ${role}`);
    const plan = getEffectivePlan({ plan: caller.plan, planExpiresAt, trialEndsAt }, services.now());
    if (route.feature) requireFeature({ plan }, route.feature);
    return { ip, user, tokenHash, businessId, role, plan, removedAt, ...services };
  };
}
