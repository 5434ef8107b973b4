import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { ApiError } from '../api-error';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects with `invalid_email` or `mail_unavailable`. */
  send(mail: Mail): Promise<void>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Less than the 15 s after which the app gives up on a call. */
const TIMEOUT_MS = 10_000;

/** 550 alone is not enough: relays also use it, with 5.7.x, to refuse the sender. */
const badRecipient = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.[1-3]\b/),
});

/** A relay on the same host needs no TLS, and rarely has a certificate for that name. */
export function tlsPolicy(smtpUrl: string): { ignoreTLS: true } | { requireTLS: true } {
  return LOOPBACK.test(new URL(smtpUrl).hostname) ? { ignoreTLS: true } : { requireTLS: true };
}

export function createSmtpMailer({ smtpUrl, from }: Settings['mail']): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    ...tlsPolicy(smtpUrl),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, ...content }): Promise<void> {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, ...content });
      } catch (cause) {
        const code = badRecipient.safeParse(cause).success ? 'invalid_email' : 'mail_unavailable';
        throw new ApiError(code, {}, { cause });
      }
    },
  };
}
