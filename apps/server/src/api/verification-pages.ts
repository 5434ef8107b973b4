import { matchLocale } from '@datacairn/core/locale';
import accepts from '@fastify/accepts';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Services } from '../services';
import { verificationPage, type VerificationView } from '../templates/verification-page';
import { prepareRefusal } from './errors';
import { limitByIp } from './guards';
import { securityHeaders, VERIFICATION_PAGE_POLICY } from './headers';
import type { Api } from './routing';

const optionalText = z.string().catch('');
const fieldsSchema = z.object({ code: optionalText, lang: optionalText });

/** A link with a stray `%` reaches no route, but its visitor should still get the page. */
export function lookUpForMangledLink(url: string): string | undefined {
  const code = /^\/verify\/([^?]+)/.exec(url)?.[1];
  return code && `/verify?${new URLSearchParams({ code }).toString()}`;
}

/** The public page at /verify/:code. Its form comes back to /verify?code=. */
export async function serveVerificationPages(
  pages: Api,
  { certificates, rateLimits }: Services,
  publicUrl: string,
): Promise<void> {
  function show(reply: FastifyReply, view: VerificationView): FastifyReply {
    const { lang } = fieldsSchema.parse(reply.request.query);
    const locale = matchLocale([lang, ...reply.request.languages()]);
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(verificationPage(view, locale, publicUrl));
  }

  await pages.register(accepts);
  pages.addHook('onRequest', securityHeaders(VERIFICATION_PAGE_POLICY));
  pages.setErrorHandler((error: FastifyError, _request, reply) => {
    const { code } = prepareRefusal(error, reply);
    return show(reply, { status: code === 'too_many_requests' ? 'limited' : 'failed' });
  });

  pages.get('/verify/:code?', {
    schema: { params: fieldsSchema, querystring: fieldsSchema },
    preHandler: limitByIp(rateLimits, 'lookUpsFromIp'),
    handler: async ({ params, query }, reply) => {
      const code = params.code || query.code;
      return show(reply, code ? await certificates.verify(code) : { status: 'blank' });
    },
  });
}
