import type { InputOf, ReplyOf, Route } from '@hakobicho/domain/contract/route';
import type { BusinessContext, PublicContext, UserContext } from '../core/context';
import type { AnyContext } from '../middlewares/access';

interface Contexts {
  public: PublicContext;
  user: UserContext;
  member: BusinessContext;
  admin: BusinessContext;
}

type Result<R extends Route> = [ReplyOf<R>] extends [null] ? void : ReplyOf<R>;

export interface Endpoint {
  route: Route;
  handle(context: AnyContext, input: Record<keyof InputOf<Route>, unknown>): unknown;
}

/** Binds a route of the contract to its handler. Access and validation have passed by the time it runs. */
export function defineEndpoint<R extends Route>(
  route: R,
  handle: (context: Contexts[R['access']], input: InputOf<R>) => Result<R> | Promise<Result<R>>,
): Endpoint {
  return { route, handle };
}
