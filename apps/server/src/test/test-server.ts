import { randomUUID } from 'node:crypto';
import type { BillingEvent, Session } from '@datacairn/core/api';
import { getUnixTime } from 'date-fns';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeEach } from 'vitest';
import { ApiError } from '../api-error';
import type { Mail } from '../gateways/smtp-mailer';
import { storeContent } from '../publishing/publish-content';
import { createServer, type Server } from '../server';
import { readSettings } from '../settings';
import { Client, type Reply } from './client';
import { createScratchDatabase } from './database';
import { TestLearner } from './learner';
import { sampleContent } from './sample-content';
import { TestClock } from './test-clock';
import { TEST_ENVIRONMENT } from './test-environment';

interface Options {
  environment?: Record<string, string>;
  webRoot?: string;
}

interface Signing {
  id?: string;
  sentAt?: Date;
  secret?: string;
}

export interface TestServer extends Server {
  databaseUrl: string;
  clock: TestClock;
  mails: Mail[];
  logLines: string[];
  visitor: Client;
  requestCode(email: string): Promise<string>;
  signIn(email?: string): Promise<TestLearner>;
  /** Posts a webhook for a year of Pro, unless the event says otherwise. */
  webhook(event: Partial<BillingEvent>, signing?: Signing): Promise<Reply<unknown>>;
}

export function newAddress(): string {
  return `${randomUUID()}@example.test`;
}

export function signedHeaders(payload: string, signing: Signing = {}): Record<string, string> {
  const {
    id = randomUUID(),
    sentAt = new Date(),
    secret = TEST_ENVIRONMENT.BILLING_WEBHOOK_SECRET,
  } = signing;
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(getUnixTime(sentAt)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, payload),
  };
}

/** The real server on the given database, with mail kept in memory and a clock of its own. */
export async function openTestServer(
  databaseUrl: string,
  options: Options = {},
): Promise<TestServer> {
  const clock = new TestClock();
  const mails: Mail[] = [];
  const logLines: string[] = [];
  const server = await createServer({
    settings: readSettings({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      ...options.environment,
    }),
    mailer: { send: (mail) => Promise.resolve(void mails.push(mail)) },
    google: { verify: () => Promise.reject(new ApiError('invalid_google_token')) },
    clock: clock.now,
    log: { level: 'info', stream: { write: (line) => void logLines.push(line) } },
    webRoot: options.webRoot,
  });
  const visitor = new Client(server.app);

  async function requestCode(email: string): Promise<string> {
    await visitor.post('/auth/email/request', { email });
    return /\d{6}/.exec(mails.findLast(({ to }) => to === email)?.text ?? '')?.[0] ?? '';
  }

  async function signIn(email = newAddress()): Promise<TestLearner> {
    const code = await requestCode(email);
    return new TestLearner(
      server.app,
      (await visitor.post<Session>('/auth/email/verify', { email, code })).body,
    );
  }

  function webhook(event: Partial<BillingEvent>, signing?: Signing): Promise<Reply<unknown>> {
    const year = { plan: 'yearly', status: 'active', current_period_end: clock.in({ days: 365 }) };
    const payload = JSON.stringify({ ...year, occurred_at: clock.in(), ...event });
    return visitor.call('POST', '/billing/webhook', {
      payload,
      headers: signedHeaders(payload, signing),
    });
  }

  return { ...server, databaseUrl, clock, mails, logLines, visitor, requestCode, signIn, webhook };
}

/** One test file's server, on a database of its own that holds the sample content. */
export async function serverForTests(options?: Options): Promise<TestServer> {
  const database = await createScratchDatabase();
  const server = await openTestServer(database.url, options);
  await storeContent(server.db, sampleContent());
  beforeEach(() => {
    server.clock.reset();
  });
  afterAll(async () => {
    await server.app.close();
    await database.drop();
  });
  return server;
}
