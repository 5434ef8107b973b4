import type { IncomingHttpHeaders } from 'node:http';
import { getUnixTime } from 'date-fns';
import { mapValues } from 'es-toolkit';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { ApiError } from '../api-error';

/**
 * A link to one of the vendor's hosted pages. It is signed like a webhook whose id is the user id
 * and whose payload is the query, so that nobody can open another learner's portal.
 */
export function signedLink(
  page: string,
  fields: { user_id: string } & Record<string, string>,
  { secret, now }: { secret: string; now: Date },
): string {
  const link = new URL(page);
  for (const [name, value] of Object.entries(fields)) link.searchParams.set(name, value);
  link.searchParams.set('timestamp', String(getUnixTime(now)));
  const signature = new Webhook(secret).sign(fields.user_id, now, link.searchParams.toString());
  link.searchParams.set('signature', signature);
  return link.href;
}

/** Throws unless the signature is right and the timestamp within five minutes. */
export function verifyWebhook(body: Buffer, headers: IncomingHttpHeaders, secret: string): void {
  try {
    new Webhook(secret).verify(body, mapValues(headers, String), { jsonParse: false });
  } catch (error) {
    throw error instanceof WebhookVerificationError ? new ApiError('invalid_signature') : error;
  }
}
