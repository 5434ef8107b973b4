import {
  billingEventSchema,
  checkoutRequestSchema,
  entitlementSchema,
  hostedPageSchema,
  plansSchema,
  portalRequestSchema,
} from '@datacairn/core/api';
import { attempt } from 'es-toolkit';
import type { Services } from '../services';
import { PUBLIC } from './guards';
import { noContent, replies, type Api } from './routing';

export function billingRoutes(api: Api, { billing }: Services): void {
  api.get('/entitlement', {
    schema: { summary: 'Read the subscription', response: replies(entitlementSchema) },
    handler: ({ learner }) => billing.entitlement(learner.id),
  });

  api.get('/billing/plans', {
    schema: { ...PUBLIC, summary: 'List the plans and prices', response: replies(plansSchema) },
    handler: () => billing.plans(),
  });

  api.post('/billing/checkout', {
    schema: {
      summary: 'Get a link to the hosted checkout',
      body: checkoutRequestSchema,
      response: replies(hostedPageSchema),
    },
    handler: ({ learner, body }) => billing.checkout(learner.id, body),
  });

  api.post('/billing/portal', {
    schema: {
      summary: 'Get a link to the customer portal',
      body: portalRequestSchema,
      response: replies(hostedPageSchema),
    },
    handler: ({ learner, body }) => billing.portal(learner.id, body),
  });
}

/** Needs a scope of its own: the signature covers the raw bytes, so it is checked while parsing. */
export function webhookRoute(api: Api, { billing }: Services): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) => {
    const [refusal] = attempt<undefined, Error>(() => {
      billing.authenticateWebhook(body, request.headers);
    });
    if (refusal) done(refusal);
    else void parseJson(request, body.toString(), done);
  });

  api.post('/billing/webhook', {
    schema: {
      ...PUBLIC,
      summary: "Apply the vendor's signed event",
      body: billingEventSchema,
      response: noContent,
    },
    handler: async ({ headers, body }, reply) => {
      await billing.applyEvent(String(headers['webhook-id']), body);
      return reply.status(204).send();
    },
  });
}
