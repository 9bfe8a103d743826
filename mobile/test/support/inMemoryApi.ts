import { ERROR_STATUS, type ErrorCode } from '@hakobicho/domain/contract/errors';
import { toFieldProblems } from '@hakobicho/domain/contract/problems';
import { API_PREFIX, type InputOf, type ReplyOf, type Route } from '@hakobicho/domain/contract/route';
import { AxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { ZodError } from 'zod';
import { ApiError } from '../../src/api/errors';

function matchPath(route: Route, url: string) {
  return new RegExp(`${API_PREFIX}${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
}

function buildResponse(config, status: number, envelope: object) {
  return { config, status, headers: { 'content-type': 'application/json' }, data: JSON.stringify(envelope) };
}

function buildErrorResponse(config, code: ErrorCode, details = []) {
  return buildResponse(config, ERROR_STATUS[code], {
    success: false,
    error: { code, message: code, details },
  });
}

/** An axios adapter that serves the contract's routes from memory, validating requests and replies. */
export class InMemoryApi {
  private readonly handlers = new Map();

  /** `handler` may throw `ApiError` for an error response, or `AxiosError` for a network failure. */
  handleRoute<R extends Route>(route: R, handler: (input: InputOf<R>) => ReplyOf<R>) {
    this.handlers.set(route, handler);
  }

  /** Serves the five routes of `defineRecordRoutes`, and returns the records by id. */
  handleRecords(routes, toRecord = (body) => body) {
    const records = new Map();
    function getRecord(id) {
      if (!records.has(id)) throw new ApiError('not_found');
      return records.get(id);
    }
    const saveRecord = (id, body) => records.set(id, { ...toRecord(body), id }).get(id);

    this.handleRoute(routes.list, () => ({ items: [...records.values()], nextCursor: null }));
    this.handleRoute(routes.get, ({ params }) => getRecord(params.id));
    this.handleRoute(
      routes.create,
      ({ body }) => records.get(body.id) ?? saveRecord(body.id ?? randomUUID(), body),
    );
    this.handleRoute(routes.update, ({ params, body }) => saveRecord(getRecord(params.id).id, body));
    this.handleRoute(routes.remove, ({ params }) => void records.delete(params.id));
    return records;
  }

  readonly adapter = async (config) => {
    const route = [...this.handlers.keys()].find(
      (candidate) => candidate.method === config.method.toUpperCase() && matchPath(candidate, config.url),
    );
    if (!route) return buildErrorResponse(config, 'not_found');
    let reply;
    try {
      reply = await this.handlers.get(route)({
        params: matchPath(route, config.url).groups,
        query: route.query?.parse(config.params ?? {}),
        body: route.body?.parse(JSON.parse(config.data)),
      });
    } catch (error) {
      if (error instanceof ZodError)
        return buildErrorResponse(config, 'validation_failed', toFieldProblems(error));
      if (error instanceof ApiError) return buildErrorResponse(config, error.code, error.details);
      throw AxiosError.from(error, error.code);
    }
    return buildResponse(config, 200, { success: true, data: route.reply.parse(reply ?? null) });
  };
}
