// First, since it speeds up only the schemas that are made after it.
import 'zod/compile';
import { millisecondsInMinute } from 'date-fns/constants';
import { compact } from 'es-toolkit';
import { createApp, type AppOptions } from './api/app';
import type { Api } from './api/routing';
import type { Clock } from './clock';
import { openDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { GoogleVerifier } from './gateways/google-verifier';
import type { Mailer } from './gateways/smtp-mailer';
import type { Services } from './services';
import { BillingService } from './services/billing.service';
import { CertificateService } from './services/certificate.service';
import { ContentService } from './services/content.service';
import { EmailSignInService } from './services/email-sign-in.service';
import { ExamService } from './services/exam.service';
import { GoogleSignInService } from './services/google-sign-in.service';
import { ProfileService } from './services/profile.service';
import { ProgressService } from './services/progress.service';
import { RateLimitService } from './services/rate-limit.service';
import { createKeyedHash } from './services/secrets';
import { SessionService } from './services/session.service';
import { UpkeepService } from './services/upkeep.service';

const CLEAN_UP_MINUTES = 10;

export interface ServerOptions extends AppOptions {
  mailer: Mailer;
  google: GoogleVerifier;
  clock: Clock;
}

export interface Server {
  /** Not yet listening. Closing it closes all the rest. */
  app: Api;
  services: Services;
  db: Database;
}

function createServices(db: Database, options: ServerOptions): Services {
  const { settings, mailer, google, clock, otherWebOrigins = [] } = options;
  const hash = createKeyedHash(settings.appSecret);
  const googleClientIds = compact(Object.values(settings.googleClientIds));
  const rateLimits = new RateLimitService(db, clock, hash);
  const sessions = new SessionService(db, clock);
  const certificates = new CertificateService(db, clock, settings.publicUrl);
  return {
    billing: new BillingService(db, clock, settings.billing, [
      settings.publicUrl,
      ...otherWebOrigins,
    ]),
    certificates,
    content: new ContentService(db, clock),
    emailSignIn: new EmailSignInService(db, clock, hash, mailer, rateLimits, sessions),
    exams: new ExamService(db, clock, certificates),
    googleSignIn: new GoogleSignInService(db, clock, google, googleClientIds, sessions),
    profiles: new ProfileService(db, clock),
    progress: new ProgressService(db, clock),
    rateLimits,
    sessions,
    upkeep: new UpkeepService(db, clock),
  };
}

/** The composition root: migrates the database and wires the layers to the given outside services. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const db = openDatabase(options.settings.databaseUrl);
  await migrateDatabase(db);
  const services = createServices(db, options);
  const app = await createApp(services, options);

  const cleanUp = setInterval(() => {
    services.upkeep.clearExpired().catch((err: unknown) => {
      app.log.error({ err }, 'Could not clear expired rows');
    });
  }, CLEAN_UP_MINUTES * millisecondsInMinute).unref();

  app.addHook('onClose', async () => {
    clearInterval(cleanUp);
    await db.$client.end();
  });
  return { app, services, db };
}
