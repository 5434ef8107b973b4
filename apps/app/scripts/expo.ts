import { createRequire } from 'node:module';
import path from 'node:path';

import { execa, type Options, type ResultPromise } from 'execa';

export const APP_WORKSPACE = path.resolve(import.meta.dirname, '..');

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const WITHOUT_LAN = path.join(import.meta.dirname, 'without-lan.cjs');
const OFFLINE = { EXPO_UNSTABLE_HEADLESS: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's command line in a workspace, with every outside connection turned off. */
export function runExpo(workspace: string, args: string[], options: Options = {}): ResultPromise {
  return execa(process.execPath, ['--require', WITHOUT_LAN, EXPO_CLI, ...args], {
    cwd: workspace,
    stdin: 'ignore',
    stdout: 'inherit',
    stderr: 'inherit',
    ...options,
    env: { ...OFFLINE, ...options.env },
  });
}
