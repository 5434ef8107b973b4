import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { omitBy } from 'es-toolkit';
import { build } from 'esbuild';
import root from '../../../package.json' with { type: 'json' };
import server from '../package.json' with { type: 'json' };

const SOURCE = join(import.meta.dirname, '../src');

/** Our own workspaces go into the bundles. The rest is installed beside them. */
const dependencies = omitBy(server.dependencies, (_version, name) =>
  name.startsWith('@datacairn/'),
);

/** Writes the server, the publishing command, the migrations and their package.json. */
export async function bundleServer(folder: string): Promise<void> {
  await build({
    entryPoints: { server: join(SOURCE, 'main.ts'), publish: join(SOURCE, 'publish.ts') },
    outdir: folder,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  await cp(join(SOURCE, 'db/migrations'), join(folder, 'migrations'), { recursive: true });

  const { name, type, engines, overrides } = root;
  const scripts = { start: 'node server.js', 'content:publish': 'node publish.js' };
  const manifest = { name, private: true, type, engines, scripts, dependencies, overrides };
  await writeFile(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
}
