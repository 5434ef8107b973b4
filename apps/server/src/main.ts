import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import pino from 'pino';
import { systemClock } from './clock';
import { createGoogleVerifier, GOOGLE } from './gateways/google-verifier';
import { createSmtpMailer } from './gateways/smtp-mailer';
import { createServer } from './server';
import { readSettings } from './settings';
import { exitOnStartFailure } from './start-failure';

const STOP_WITHIN_MS = 20_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const { app } = await createServer({
    settings,
    mailer: createSmtpMailer(settings.mail),
    google: createGoogleVerifier(GOOGLE),
    clock: systemClock,
    log: { level: 'info', stream: pino.destination({ sync: false }) },
    webRoot: join(import.meta.dirname, 'web'),
  });

  closeWithGrace({ delay: STOP_WITHIN_MS, logger: false }, async ({ signal, err }) => {
    if (err) app.log.error({ err }, 'Stopping after an uncaught error');
    else app.log.info({ signal }, 'Stopping');
    await app.close();
  });
  await app.listen({ port: settings.port, host: settings.host });
}

await main().catch(exitOnStartFailure);
