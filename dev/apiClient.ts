import type { Envelope, ErrorBody } from '@hakobicho/domain/contract/errors';
import {
  buildPath,
  fileReply,
  type FileReply,
  type ReplyOf,
  type RequestOf,
  type Route,
} from '@hakobicho/domain/contract/route';

type ClientRequest<R extends Route> = RequestOf<R, Uint8Array>;

export interface ApiClient {
  /** Returns the raw response, whatever its status. */
  send<R extends Route>(route: R, request?: ClientRequest<R>): Promise<Response>;
  /** Returns the reply's data, and throws on an error status. */
  call<R extends Route>(route: R, request?: ClientRequest<R>): Promise<ReplyOf<R>>;
  /** Returns the error with its HTTP status, and throws on success. */
  callForError<R extends Route>(
    route: R,
    request?: ClientRequest<R>,
  ): Promise<ErrorBody & { status: number }>;
}

async function readFileReply(response: Response): Promise<FileReply> {
  return {
    name: decodeURIComponent(response.headers.get('x-file-name') ?? ''),
    contentType: response.headers.get('content-type') ?? '',
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

/** An HTTP client typed by the contract, for sample data, tests and benchmarks. */
export function createApiClient(baseUrl: string, token?: string, businessId?: string): ApiClient {
  function send(route: Route, request: object = {}): Promise<Response> {
    const { params, query, body, file } = request as {
      params?: object;
      query?: object;
      body?: unknown;
      file?: Uint8Array;
    };
    const url = new URL(baseUrl + buildPath(route, { businessId, ...params }));
    for (const [name, value] of Object.entries(query ?? {})) {
      if (value !== undefined && value !== null) url.searchParams.set(name, String(value));
    }
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    if (file) {
      const formData = new FormData();
      formData.append('file', new Blob([file.slice()]), 'upload');
      return fetch(url, { method: route.method, headers, body: formData });
    }
    if (body !== undefined) headers.set('content-type', 'application/json');
    return fetch(url, { method: route.method, headers, body: JSON.stringify(body) });
  }

  return {
    send,
    async call<R extends Route>(route: R, request?: ClientRequest<R>) {
      const response = await send(route, request);
      if (!response.ok)
        throw new Error(
          `${route.method} ${route.path} returned ${response.status}: ${await response.text()}`,
        );
      if (route.reply === fileReply) return (await readFileReply(response)) as ReplyOf<R>;
      return ((await response.json()) as { data: ReplyOf<R> }).data;
    },
    async callForError(route, request) {
      const response = await send(route, request);
      if (response.ok)
        throw new Error(`Expected ${route.method} ${route.path} to fail, got ${response.status}`);
      const { error } = (await response.json()) as Envelope<never> & { success: false };
      return { ...error, status: response.status };
    },
  };
}
