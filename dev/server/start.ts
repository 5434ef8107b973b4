import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { exitOnStartFailure, SetupError } from '@datacairn/server';
import { publishContent } from '@datacairn/server/publishing';
import { createDatabaseIfMissing, devDatabaseUrl } from '@datacairn/server/test/database';
import closeWithGrace from 'close-with-grace';
import { execaNode } from 'execa';
import getPort from 'get-port';
import { startDevStack } from './dev-stack';
import { BROWSER, PHONE, startMetro } from './metro';

const ROOT = join(import.meta.dirname, '../..');

async function freePort(variable: string, usual: number): Promise<number> {
  const port = Number(process.env[variable] || usual);
  if (!(Number.isInteger(port) && port > 0 && port < 2 ** 16)) {
    throw new SetupError(`${variable} must be a port number, such as ${usual}.`);
  }
  if ((await getPort({ port })) === port) return port;
  throw new SetupError(
    `Port ${port} is in use: stop the program that holds it, or run ${variable}=${port + 1} npm run dev.`,
  );
}

async function build(script: string): Promise<void> {
  const { failed } = await execaNode(script, {
    cwd: ROOT,
    stdio: 'inherit',
    ipc: false,
    reject: false,
  });
  if (failed)
    throw new SetupError(`${script} did not finish. Mend what it reports and start again.`);
}

async function start(): Promise<void> {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const target = phone ? PHONE : BROWSER;
  const port = await freePort('PORT', 3000);
  const appUrl = `http://localhost:${await freePort('APP_PORT', 8081)}`;
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const stack = await startDevStack({
    databaseUrl,
    host: target.host(),
    port,
    appOrigin: appUrl,
    onMail: ({ to, code }) => {
      console.log(`Sign-in code for ${to}: ${code}`);
    },
  });
  // Execa ends the child processes when this one exits.
  closeWithGrace({ delay: 2000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await stack.close();
  });

  console.log('Building the engines, the content and the app. Only the first start is slow.');
  await build('packages/lab/build.ts');
  await Promise.all([
    build('content/tools/build.ts').then(() =>
      publishContent(databaseUrl, join(ROOT, 'content/dist')),
    ),
    startMetro(target, appUrl, stack.url),
  ]);

  console.log(`
Datacairn is running. Ctrl-C stops it.

  App            ${appUrl}
  Mailbox        ${stack.url}/dev/mail
  API            ${stack.url}/api/openapi.json
  Verification   ${stack.url}/verify
  Held webhooks  ${stack.url}/dev/billing/held
`);
}

await start().catch(exitOnStartFailure);
