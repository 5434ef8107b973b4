import { CHECKOUT_OUTCOMES, PAID_PLANS, type CheckoutOutcome } from '@datacairn/core/api';
import { markup, type Api } from '@datacairn/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { vendorCommandSchema, type TestVendor } from './billing-vendor';
import { sendPage } from './page';

const portalLink = z.object({ user_id: z.string(), return_url: z.url() });
const checkoutLink = portalLink.extend({ plan: z.enum(PAID_PLANS) });
const hold = z.stringbool().default(false);

const HOLD_BOX = markup`<label><input type="checkbox" name="hold" style="min-height:0"> Hold the webhook back</label>`;

function returnUrl(address: string, outcome: CheckoutOutcome): string {
  const url = new URL(address);
  url.searchParams.set('checkout', outcome);
  return url.href;
}

/** The hosted checkout and portal. Their forms post back to the signed link. */
export function billingPages(dev: Api, vendor: TestVendor): void {
  async function onRequest(
    request: Pick<FastifyRequest, 'url'>,
    reply: FastifyReply,
  ): Promise<void> {
    if (vendor.accepts(new URL(request.url, 'http://vendor.test'))) return;
    await sendPage(
      reply.status(403),
      'Link refused',
      markup`<p>It has expired, or its signature is wrong. Start again from the app.</p>`,
    );
  }

  dev.get('/billing/checkout', {
    schema: { querystring: checkoutLink },
    onRequest,
    handler: ({ query }, reply) => {
      const form = markup`<p>Datacairn Pro, billed ${query.plan}. No money moves.</p>
<form method="post">
${HOLD_BOX}
<button name="outcome" value="paid">Pay</button>
<button name="outcome" value="declined">Decline the card</button>
<button name="outcome" value="abandoned">Go back</button>
</form>`;
      return sendPage(reply, 'Checkout', form);
    },
  });

  dev.post('/billing/checkout', {
    schema: {
      querystring: checkoutLink,
      body: z.object({ outcome: z.enum(CHECKOUT_OUTCOMES), hold }),
    },
    onRequest,
    handler: async ({ query, body }, reply) => {
      if (body.outcome === 'paid') await vendor.act({ ...query, action: 'pay', hold: body.hold });
      return reply.redirect(returnUrl(query.return_url, body.outcome), 303);
    },
  });

  dev.get('/billing/portal', {
    schema: { querystring: portalLink },
    onRequest,
    handler: async ({ query }, reply) => {
      const { plan, status, current_period_end, cancel_at_period_end } = await vendor.subscription(
        query.user_id,
      );
      const form = markup`<p role="status">Plan ${plan}, ${status}, paid until ${current_period_end?.slice(0, 10) ?? '?'}${cancel_at_period_end ? ', cancelled' : ''}.</p>
<form method="post">
${HOLD_BOX}
<button name="action" value="cancel">Cancel subscription</button>
<button name="action" value="resume">Resume subscription</button>
<button name="action" value="fail_renewal">Fail a renewal</button>
<button name="action" value="lapse">Lapse now</button>
</form>
<a href="${query.return_url}">Back to Datacairn</a>`;
      return sendPage(reply, 'Customer portal', form);
    },
  });

  dev.post('/billing/portal', {
    schema: {
      querystring: portalLink,
      body: vendorCommandSchema.pick({ action: true }).extend({ hold }),
    },
    onRequest,
    handler: async ({ query, body, url }, reply) => {
      await vendor.act({ user_id: query.user_id, ...body });
      return reply.redirect(url, 303);
    },
  });

  dev.get('/billing/held', (_request, reply) => {
    const form = markup`<p role="status">Waiting: ${String(vendor.heldCount)}</p>
<form method="post"><button>Deliver</button></form>`;
    return sendPage(reply, 'Held webhooks', form);
  });

  dev.post('/billing/held', async ({ url }, reply) => {
    await vendor.deliverHeld();
    return reply.redirect(url, 303);
  });
}
