import { certificateListSchema, verificationSchema } from '@datacairn/core/api';
import { LOCALES } from '@datacairn/core/locale';
import { create as attachment } from 'content-disposition';
import { z } from 'zod';
import type { Services } from '../services';
import { limitByIp, PUBLIC } from './guards';
import { idParams, replies, repliesWithFile, type Api } from './routing';

const PDF = 'application/pdf';

export function certificateRoutes(api: Api, { certificates, rateLimits }: Services): void {
  api.get('/certificates', {
    schema: { summary: 'List the certificates earned', response: replies(certificateListSchema) },
    handler: async ({ learner }) => ({ certificates: await certificates.list(learner.id) }),
  });

  api.get('/certificates/:id/pdf', {
    schema: {
      summary: 'Download a certificate',
      params: idParams,
      querystring: z.object({ locale: z.enum(LOCALES).optional() }),
      response: repliesWithFile(PDF),
    },
    handler: async ({ learner, params, query }, reply) => {
      await rateLimits.spend('pdfsForLearner', learner.id);
      const { fileName, bytes } = await certificates.pdf(learner.id, params.id, query.locale);
      return reply.type(PDF).header('content-disposition', attachment(fileName)).send(bytes);
    },
  });

  api.get('/verify/:code', {
    schema: {
      ...PUBLIC,
      summary: 'Look a certificate up by its code',
      params: z.object({ code: z.string() }),
      response: replies(verificationSchema),
    },
    preHandler: limitByIp(rateLimits, 'lookUpsFromIp'),
    handler: ({ params }) => certificates.verify(params.code),
  });
}
