import { hash } from 'node:crypto';

import { ENGINE_SOURCES } from '../page/policy';
import { bundle } from './bundle';

/** The frame inherits this policy, and its own takes away the right to read files. */
export async function buildPhonePage(): Promise<Buffer> {
  const script = String(await bundle('entries/phone.ts'));
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash('sha256', script, 'base64')}' ${ENGINE_SOURCES.scriptSrc.join(' ')}`,
    `worker-src ${ENGINE_SOURCES.workerSrc.join(' ')}`,
    'connect-src file:',
  ].join('; ');
  return Buffer.from(
    `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><body><script>${script}</script>`,
  );
}
