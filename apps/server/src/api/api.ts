import type { ServerConfig } from '@datacairn/core/api';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import type { FastifyRequest } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Services } from '../services';
import { authRoutes } from './auth.routes';
import { billingRoutes, webhookRoute } from './billing.routes';
import { certificateRoutes } from './certificate.routes';
import { contentRoutes } from './content.routes';
import { examRoutes } from './exam.routes';
import { requireSignIn } from './guards';
import { securityHeaders } from './headers';
import { profileRoutes } from './profile.routes';
import { progressRoutes } from './progress.routes';
import { addScope, type Api } from './routing';
import { statusRoutes } from './status.routes';

/** HTTP clients often name a content type even when they send no body. */
function readNoBodyAsEmpty(request: FastifyRequest): void {
  const { headers } = request.raw;
  if (headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0) return;
  delete headers['content-type'];
  request.body = {};
}

export async function serveApi(api: Api, services: Services, config: ServerConfig): Promise<void> {
  await api.register(compress, { globalDecompression: false, threshold: 4096 });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Datacairn', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });

  api.addHook('onRequest', securityHeaders());
  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    readNoBodyAsEmpty(request);
    done();
  });
  requireSignIn(api, services.sessions);

  statusRoutes(api, services, config);
  authRoutes(api, services);
  profileRoutes(api, services);
  contentRoutes(api, services);
  progressRoutes(api, services);
  examRoutes(api, services);
  certificateRoutes(api, services);
  billingRoutes(api, services);
  await addScope(api, '', (scope) => {
    webhookRoute(scope, services);
  });
}
