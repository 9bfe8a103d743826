import { id, text } from '@hakobicho/domain/contract/fields';
import {
  API_PREFIX,
  fileReply,
  type FileReply,
  getParamNames,
  type Route,
} from '@hakobicho/domain/contract/route';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { AppError, createFieldError } from '../core/errors';
import type { Authorize, AnyContext } from '../middlewares/access';
import type { Endpoint } from './endpoint';

// Helmet rebuilds its policy at every request, so data routes set the headers that apply to them directly.
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

const failure = z.object({
  success: z.literal(false),
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.array(z.object({ field: z.string(), problem: z.string() })).optional(),
  }),
});

const binary = z.string().meta({ format: 'binary', description: 'The file itself' });

function buildRouteSchema(route: Route): FastifySchema {
  const params = getParamNames(route).map((name) => [name, /(^id|Id)$/.test(name) ? id : text(100)] as const);
  const success =
    route.reply === fileReply ? binary : z.object({ success: z.literal(true), data: route.reply });
  return {
    params: z.object(Object.fromEntries(params)),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.upload && { consumes: ['multipart/form-data'] }),
    response: { 200: success, default: failure },
    description: `Access: ${route.access}.${route.feature ? ` The plan must include ${route.feature}.` : ''}`,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
  };
}

async function readUpload(request: FastifyRequest, { maxBytes }: Route): Promise<Uint8Array> {
  // Malformed multipart data is reported as a missing file.
  const options = { limits: { files: 1, fileSize: maxBytes }, throwFileSizeLimit: false };
  const part = await request.file(options).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw new AppError('too_large', `File exceeds the limit of ${maxBytes} bytes`);
  if (!bytes) throw createFieldError('file', 'required');
  return bytes;
}

export function sendFile(reply: FastifyReply, { name, contentType, bytes }: FileReply): FastifyReply {
  // `x-file-name` saves the app from parsing Content-Disposition.
  const headers = {
    'content-disposition': contentDisposition(name),
    'x-file-name': encodeURIComponent(name),
  };
  return reply.type(contentType).headers(headers).send(bytes);
}

export function registerEndpoints(app: FastifyInstance, authorize: Authorize, endpoints: Endpoint[]): void {
  app.decorateRequest('caller', null);
  for (const { route, handle } of endpoints) {
    app.route({
      method: route.method,
      url: API_PREFIX + route.path,
      bodyLimit: route.maxBytes,
      helmet: false,
      schema: buildRouteSchema(route),
      async onRequest(request, reply) {
        reply.headers(SECURITY_HEADERS);
        request.setDecorator('caller', await authorize(route, request));
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const file = route.upload && (await readUpload(request, route));
        const data = await handle(request.getDecorator<AnyContext>('caller'), { params, query, body, file });
        return route.reply === fileReply
          ? sendFile(reply, data as FileReply)
          : { success: true, data: data ?? null };
      },
    });
  }
}
