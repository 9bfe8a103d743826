import type { Page } from '@hakobicho/domain/contract/records';
import type { InputOf, ReplyOf, Route } from '@hakobicho/domain/contract/route';
import type { BusinessContext } from '../core/context';
import type { ListQuery } from '../repositories/records';
import type { RecordService } from '../services/records';
import type { Endpoint } from './endpoint';

type Routes = Record<'list' | 'get' | 'create' | 'update' | 'remove', Route>;
type BodyOf<R extends Routes> = InputOf<R['update']>['body'];
type ItemOf<R extends Routes> = ReplyOf<R['list']> extends Page<infer Item> ? Item : never;

interface RecordRequest<Body> {
  params: { id: string };
  query: ListQuery & { reason: string };
  body: Body & { id?: string };
  file: undefined;
}

export function defineRecordEndpoints<R extends Routes>(
  routes: R,
  service: RecordService<BodyOf<R>, ReplyOf<R['get']>, ItemOf<R>>,
): Endpoint[] {
  type Handler = (context: BusinessContext, request: RecordRequest<BodyOf<R>>) => unknown;
  const bindHandler = (route: Route, handle: Handler): Endpoint => ({ route, handle });
  return [
    bindHandler(routes.list, (context, { query }) => service.list(context, query)),
    bindHandler(routes.get, (context, { params }) => service.get(context, params.id)),
    bindHandler(routes.create, (context, { body }) => service.create(context, body)),
    bindHandler(routes.update, (context, { params, body, query }) =>
      service.update(context, params.id, body, query.reason),
    ),
    bindHandler(routes.remove, (context, { params, query }) =>
      service.remove(context, params.id, query.reason),
    ),
  ];
}
