import {
  addScope,
  createGoogleVerifier,
  createServer,
  createSmtpMailer,
  readSettings,
  systemClock,
  type Clock,
  type LogSettings,
  type Server,
} from '@datacairn/server';
import formBody from '@fastify/formbody';
import getPort from 'get-port';
import { billingPages } from './billing-pages';
import { TestVendor } from './billing-vendor';
import { googlePages } from './google-pages';
import { TEST_CLIENT_ID, TestGoogle } from './google-provider';
import { mailboxRoutes, startMailbox, type Mailbox, type ReceivedMail } from './mailbox';
import { TestLogin, testLoginRoutes } from './test-login';

export interface DevStackOptions {
  /** Of a database that exists. The stack migrates it, and publishes nothing. */
  databaseUrl: string;
  host?: string;
  /** Any free one, unless given. */
  port?: number;
  /** A web export to serve from the stack's own origin. */
  webRoot?: string;
  /** Where the web app runs, when Metro serves it. */
  appOrigin?: string;
  clock?: Clock;
  log?: LogSettings;
  onMail?: (mail: ReceivedMail) => void;
}

export interface DevStack {
  /** One origin: the API under /api, and the stand-ins' pages under /dev. */
  url: string;
  server: Server;
  mailbox: Mailbox;
  google: TestGoogle;
  billing: TestVendor;
  testLogin: TestLogin;
  close(): Promise<void>;
}

/** Starts the real server, with its real clients pointed at stand-ins for every outside service. */
export async function startDevStack(options: DevStackOptions): Promise<DevStack> {
  const { host = '127.0.0.1', clock = systemClock, log = { level: 'error' }, appOrigin } = options;
  const port = options.port ?? (await getPort({ host }));
  const url = `http://${host}:${port}`;

  const mailbox = await startMailbox({ onMail: options.onMail });
  const google = new TestGoogle(`${url}/dev/google`, clock);
  const billing: TestVendor = new TestVendor({
    webhookUrl: `${url}/api/billing/webhook`,
    clock,
    lastKnown: (userId) => server.services.billing.entitlement(userId),
  });

  const settings = readSettings({
    DATABASE_URL: options.databaseUrl,
    PUBLIC_URL: url,
    APP_SECRET: 'this-secret-is-for-development-only',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Datacairn <hello@datacairn.test>',
    GOOGLE_CLIENT_IDS: [TEST_CLIENT_ID, TEST_CLIENT_ID, TEST_CLIENT_ID].join(),
    BILLING_CHECKOUT_URL: `${url}/dev/billing/checkout`,
    BILLING_PORTAL_URL: `${url}/dev/billing/portal`,
    BILLING_WEBHOOK_SECRET: billing.secret,
  });
  const server = await createServer({
    settings,
    mailer: createSmtpMailer(settings.mail),
    google: createGoogleVerifier(google.provider),
    clock,
    log,
    webRoot: options.webRoot,
    otherWebOrigins: appOrigin === undefined ? undefined : [appOrigin],
  });

  const { app, services } = server;
  const testLogin = new TestLogin(services, billing, clock);
  await addScope(app, '/dev', async (dev) => {
    await dev.register(formBody);
    mailboxRoutes(dev, mailbox);
    testLoginRoutes(dev, testLogin);
    googlePages(dev, google);
    billingPages(dev, billing);
  });
  app.addHook('onClose', () => mailbox.close());
  await app.listen({ host, port });

  return { url, server, mailbox, google, billing, testLogin, close: () => app.close() };
}
