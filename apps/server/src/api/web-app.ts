import { basename } from 'node:path';
import serveStatic from '@fastify/static';
import { securityHeaders, WEB_APP_POLICY } from './headers';
import type { Api } from './routing';

const CONTENT_HASH = /(^|[.-])[0-9a-f]{8,}[.@-]/;

/** A missing script must be a 404, or a cache would keep the app's page under its name. */
const NOT_A_SCREEN = /^\/(api|engine|assets|_expo)\b|^[^?]*\./;

export async function serveWebApp(site: Api, root: string): Promise<void> {
  site.addHook('onRequest', securityHeaders(WEB_APP_POLICY));
  await site.register(serveStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    // For .well-known, where phones look for the proof behind app links.
    dotfiles: 'allow',
    setHeaders: (reply, path) => {
      const isImmutable = CONTENT_HASH.test(basename(path));
      reply.header(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  site.get<{ Params: { '*': string } }>('/*', ({ url, params }, reply) => {
    return reply.sendFile(NOT_A_SCREEN.test(url) ? params['*'] : 'index.html');
  });
}
