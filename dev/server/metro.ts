import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { SetupError } from '@datacairn/server';
import { retry } from 'es-toolkit';
import { execa, type Options, type ResultPromise } from 'execa';
import { buildAppAssets } from '../../apps/app/scripts/assets';
import { runExpo } from '../../apps/app/scripts/expo';

const WORKSPACE = join(import.meta.dirname, '..');

/** What the app is to run on. */
export interface Target {
  /** Where it can reach the server. */
  host(): string;
  startExpo(args: string[], options: Options): ResultPromise;
}

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find((each) => each?.family === 'IPv4' && !each.internal);
  if (!lan) throw new SetupError("This computer is on no network: join the phone's Wi-Fi.");
  return lan.address;
}

export const BROWSER: Target = {
  host: () => 'localhost',
  startExpo: (args, options) => runExpo(WORKSPACE, [...args, '--localhost'], options),
};

/** Opens the server, test logins included, to the local network, and lets Expo go online. */
export const PHONE: Target = {
  host: () => process.env.HOST ?? lanAddress(),
  startExpo: (args, options) =>
    execa<Options>('expo', args, {
      ...options,
      cwd: WORKSPACE,
      preferLocal: true,
      stdio: 'inherit',
    }),
};

/** Resolves once the web app is ready to open. If Metro ends, so does this process. */
export async function startMetro(target: Target, appUrl: string, serverUrl: string): Promise<void> {
  await buildAppAssets(WORKSPACE);
  // Bundled lazily, the first lesson would keep its reader waiting.
  const env = { EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_NO_METRO_LAZY: '1' };
  const expo = target.startExpo(['start', '--port', new URL(appUrl).port], { env, reject: false });
  void expo.then(({ exitCode }) => process.exit(exitCode));

  // Metro bundles on the first request. Making it now lets that overlap with the content's build.
  const page = await retry(async () => (await fetch(appUrl)).text(), { delay: 200 });
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  await (await fetch(new URL(bundle, appUrl))).arrayBuffer();
}
