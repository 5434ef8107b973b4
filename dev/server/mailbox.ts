import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { markup, type Api } from '@datacairn/server';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';
import { sendPage } from './page';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code in the text. */
  code: string;
}

export interface Mailbox {
  port: number;
  smtpUrl: string;
  /** Newest first. */
  received(to?: string): ReceivedMail[];
  close(): Promise<void>;
}

interface MailboxOptions {
  port?: number;
  onMail?: (mail: ReceivedMail) => void;
}

/** An SMTP server on loopback that keeps what it is sent and forwards nothing. */
export async function startMailbox({
  port: wanted = 0,
  onMail,
}: MailboxOptions = {}): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];

  async function keep(message: NodeJS.ReadableStream, to = ''): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(message));
    const mail = { to, subject, text, code: /\b\d{6}\b/.exec(text)?.[0] ?? '' };
    mails.unshift(mail);
    onMail?.(mail);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (message, { envelope }, done) => {
      keep(message, envelope.rcptTo[0]?.address).then(() => {
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(wanted, '127.0.0.1');
  await once(listener, 'listening');

  const { port } = listener.address() as AddressInfo;
  return {
    port,
    smtpUrl: `smtp://127.0.0.1:${port}`,
    received: (to) => mails.filter((mail) => to === undefined || mail.to === to),
    close: () =>
      new Promise((resolve) => {
        smtp.close(resolve);
      }),
  };
}

export function mailboxRoutes(dev: Api, mailbox: Mailbox): void {
  dev.get('/mail.json', {
    schema: { querystring: z.object({ to: z.string().optional() }) },
    handler: ({ query }) => mailbox.received(query.to),
  });

  dev.get('/mail', (_request, reply) => {
    const mails = mailbox
      .received()
      .map(
        ({ to, code, text }) =>
          markup`<article><h2>${code}</h2><p>To ${to}</p><pre dir="auto">${text}</pre></article>`,
      );
    const content =
      mails.length > 0
        ? markup`${mails}`
        : markup`<p>No mail yet. Ask for a code in the app, then reload.</p>`;
    return sendPage(reply, 'Mailbox', content);
  });
}
