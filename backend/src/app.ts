import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { compile, type ZodType } from 'zod';
import { registerAccountExport } from './api/pages/accountExport';
import { registerContractPages } from './api/pages/contracts';
import { registerInvitationPages } from './api/pages/invitations';
import { registerEndpoints } from './api/register';
import { endpoints } from './api/v1';
import type { Services } from './core/context';
import { createNotFoundError } from './core/errors';
import { createAuthorizer } from './middlewares/access';
import { createErrorHandler } from './middlewares/errors';
import { limitJsonValueCount } from './middlewares/jsonBody';

const MAX_BODY_BYTES = 1024 * 1024;

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const handleError = createErrorHandler(services.log);
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    trustProxy: services.settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  limitJsonValueCount(app);
  app.setValidatorCompiler(validatorCompiler);
  // Parsing strips the fields that the contract does not name.
  app.setSerializerCompiler<ZodType>(({ schema }) => {
    const compiledSchema = compile(schema);
    return (data) => JSON.stringify(compiledSchema.parse(data));
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(createNotFoundError(), request, reply));

  await app.register(helmet);
  // Any origin may call: a request is trusted for its bearer token alone, and there are no cookies.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['x-file-name', 'retry-after'],
    maxAge: 86_400,
  });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      info: { title: 'Hakobicho API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get('/health', async () => {
    await services.db.execute(sql`select 1`);
    return { success: true, data: { status: 'ok' } };
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  registerEndpoints(app, createAuthorizer(services), endpoints);
  await registerInvitationPages(app, services);
  await registerContractPages(app, services);
  registerAccountExport(app, services);
  return app;
}
