import type { PaidPlan, ServerConfig } from '@datacairn/core/api';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { SetupError } from './setup-error';

const MIN_SECRET_LENGTH = 32;
const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];

const BILLING_VARIABLES = [
  'BILLING_CHECKOUT_URL',
  'BILLING_PORTAL_URL',
  'BILLING_WEBHOOK_SECRET',
] as const;

const webAddress = z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' });
const price = z.coerce.number({ error: 'must be a number such as 19.90' }).positive();
const addressList = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_NETWORKS)])));

const variablesSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, {
      error: 'must look like postgres://user:password@host/database',
      abort: true,
    })
    .regex(
      /^\w+:\/\/[^/#]*(\/[^@?#]*(\?[^#]*)?)?$/,
      'must have its password percent-encoded, such as %23 for #',
    ),
  PORT: z.coerce.number({ error: 'must be a port number' }).int().min(1).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress.regex(
    /^\w+:\/\/[^/?#]+\/?$/,
    'must have no path, like https://learn.example.com',
  ),
  APP_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must be at least ${MIN_SECRET_LENGTH} random characters`),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' }),
  MAIL_FROM: z.string().includes('@', { error: 'must look like Datacairn <hello@example.com>' }),
  GOOGLE_CLIENT_IDS: z
    .string()
    .regex(/^[^,]*(,[^,]*){0,2}$/, 'must be up to three client ids: web,ios,android')
    .default(''),
  BILLING_CHECKOUT_URL: webAddress.optional(),
  BILLING_PORTAL_URL: webAddress.optional(),
  BILLING_WEBHOOK_SECRET: z
    .string()
    .overwrite((secret) => secret.replace(/^whsec_/, ''))
    .pipe(
      z
        .base64({ error: 'must be whsec_ and then at least 24 bytes in base64' })
        .min(MIN_SECRET_LENGTH),
    )
    .optional(),
  PRICE_MONTHLY: price.default(19),
  PRICE_YEARLY: price.default(149),
  PRICE_CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'must be a three-letter code such as CHF')
    .default('CHF'),
  TRUST_PROXY: z
    .union([z.stringbool().transform((isOn) => (isOn ? PRIVATE_NETWORKS : [])), addressList], {
      error: "must be true, or the proxies' addresses or ranges with commas between",
    })
    .default([]),
});

export interface BillingSettings {
  checkoutUrl: string;
  portalUrl: string;
  webhookSecret: string;
  prices: Record<PaidPlan, number>;
  currency: string;
}

export interface Settings {
  databaseUrl: string;
  port: number;
  host: string;
  /** An origin, with no closing slash. */
  publicUrl: string;
  appSecret: string;
  mail: { smtpUrl: string; from: string };
  googleClientIds: ServerConfig['google_client_ids'];
  billing: BillingSettings | null;
  trustedProxies: string[];
}

type Variables = z.infer<typeof variablesSchema>;
type Environment = Record<string, string | undefined>;

function parse<Result>(schema: z.ZodType<Result>, environment: Environment): Result {
  // A blank line in an env file means "not set".
  const given = mapValues(environment, (value) => value?.trim() || undefined);
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] === undefined ? 'is not set' : message}.`;
  });
  throw new SetupError([...new Set(problems)].join('\n'));
}

function readBilling(variables: Variables): BillingSettings | null {
  const {
    BILLING_CHECKOUT_URL: checkoutUrl,
    BILLING_PORTAL_URL: portalUrl,
    BILLING_WEBHOOK_SECRET: webhookSecret,
  } = variables;
  if (checkoutUrl && portalUrl && webhookSecret) {
    const prices = { monthly: variables.PRICE_MONTHLY, yearly: variables.PRICE_YEARLY };
    return { checkoutUrl, portalUrl, webhookSecret, prices, currency: variables.PRICE_CURRENCY };
  }
  const missing = BILLING_VARIABLES.filter((name) => !variables[name]);
  if (missing.length === BILLING_VARIABLES.length) return null;
  throw new SetupError(`Billing also needs ${missing.join(' and ')}.`);
}

export function readDatabaseUrl(environment: Environment): string {
  return parse(variablesSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readSettings(environment: Environment): Settings {
  const variables = parse(variablesSchema, environment);
  const clientIds = variables.GOOGLE_CLIENT_IDS.split(',').map((id) => id.trim() || null);
  const [web = null, ios = null, android = null] = clientIds;
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    appSecret: variables.APP_SECRET,
    mail: { smtpUrl: variables.SMTP_URL, from: variables.MAIL_FROM },
    googleClientIds: { web, ios, android },
    billing: readBilling(variables),
    trustedProxies: variables.TRUST_PROXY,
  };
}
