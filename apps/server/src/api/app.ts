import { maxHeaderSize } from 'node:http';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { MAX_REQUEST_BYTES } from '@datacairn/core/sync';
import { ApiError } from '../api-error';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { serveApi } from './api';
import { sendError } from './errors';
import { loggingOptions, type LogSettings } from './logging';
import { addScope, type Api } from './routing';
import { lookUpForMangledLink, serveVerificationPages } from './verification-pages';
import { serveWebApp } from './web-app';

export interface AppOptions {
  settings: Settings;
  log: LogSettings;
  /** The folder of the web export, if this server is to serve it. */
  webRoot?: string;
  /** Where else the web app runs, such as Metro's own port. */
  otherWebOrigins?: string[];
}

export async function createApp(
  services: Services,
  { settings, log, webRoot, otherWebOrigins }: AppOptions,
): Promise<Api> {
  const app = Fastify({
    ...loggingOptions(log),
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: 60_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // An overlong id or code is still for its own route to refuse.
    routerOptions: { ignoreTrailingSlash: true, maxParamLength: maxHeaderSize },
    frameworkErrors: (error, request, reply) => {
      const lookUp = lookUpForMangledLink(request.url);
      if (lookUp) void reply.redirect(lookUp);
      else sendError(error, request, reply);
    },
    // While stopping, a request on an open connection is served and the connection then closed.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // The type provider's own serializer encodes, which zod cannot compile. No reply has a codec.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => {
    sendError(new ApiError('not_found'), request, reply);
  });
  // A connection that is busy when the stop begins would otherwise be kept alive, and hold it up.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });

  if (otherWebOrigins) {
    await app.register(cors, {
      origin: otherWebOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['content-disposition', 'retry-after', 'date'],
    });
  }

  const config = {
    google_client_ids: settings.googleClientIds,
    billing: settings.billing !== null,
  };
  await addScope(app, '/api', (api) => serveApi(api, services, config));
  await addScope(app, '', (pages) => serveVerificationPages(pages, services, settings.publicUrl));
  if (webRoot) await addScope(app, '', (site) => serveWebApp(site, webRoot));
  return app;
}
