import { on } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa, type ResultPromise } from 'execa';
import getPort from 'get-port';
import { bundleServer } from '../../packaging/bundle-server';
import type { BuiltContent } from '../publishing/built-content';
import { TEST_ENVIRONMENT } from './test-environment';

type Environment = Record<string, string | undefined>;
type Subprocess = ResultPromise<{ reject: false }>;

export interface RunningCopy {
  url: string;
  process: Subprocess;
  /** Resolves when the copy next logs this text. */
  logged: (text: string) => Promise<void>;
}

/** Inside the workspace, where the bundles find their dependencies. */
const CACHE = join(import.meta.dirname, '../../.cache');

/** The production bundles, run as processes of their own. */
export class TestRelease {
  private readonly processes: Subprocess[] = [];

  private constructor(
    readonly folder: string,
    private readonly databaseUrl: string,
  ) {}

  static async bundle(databaseUrl: string): Promise<TestRelease> {
    await mkdir(CACHE, { recursive: true });
    const folder = await mkdtemp(join(CACHE, 'release-'));
    await Promise.all([bundleServer(folder), mkdir(join(folder, 'web'))]);
    return new TestRelease(folder, databaseUrl);
  }

  async writeContent(content: BuiltContent): Promise<void> {
    const { courses: catalogue, datasets, playground } = content;
    const folder = join(this.folder, 'content');
    await mkdir(join(folder, 'data'), { recursive: true });
    for (const [name, value] of Object.entries({ catalogue, datasets, playground })) {
      await writeFile(join(folder, `${name}.json`), JSON.stringify(value));
    }
    const files = datasets
      .flatMap(({ tables }) => tables)
      .flatMap(({ data, twin }) => [data, twin]);
    for (const { sha256 } of files) {
      await writeFile(join(folder, 'data', `${sha256}.parquet`), await content.readParquet(sha256));
    }
  }

  run(script: string, environment: Environment = {}): Subprocess {
    const env = {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: this.databaseUrl,
      HOST: '127.0.0.1',
      ...environment,
    };
    const subprocess = execa(process.execPath, [script], {
      cwd: this.folder,
      env,
      reject: false,
      forceKillAfterDelay: false,
    });
    this.processes.push(subprocess);
    return subprocess;
  }

  async start(environment: Environment = {}, script = 'server.js'): Promise<RunningCopy> {
    const PORT = environment.PORT ?? String(await getPort({ host: '127.0.0.1' }));
    const subprocess = this.run(script, { ...environment, PORT });

    async function logged(text: string): Promise<void> {
      for await (const chunk of on(subprocess.stdout, 'data', { close: ['end'] })) {
        if (String(chunk).includes(text)) return;
      }
      throw new Error(`${script} ended: ${(await subprocess).stderr}`);
    }

    await logged('listening');
    return { url: `http://127.0.0.1:${PORT}`, process: subprocess, logged };
  }

  async remove(): Promise<void> {
    for (const subprocess of this.processes) subprocess.kill('SIGKILL');
    await Promise.all(this.processes);
    await rm(this.folder, { recursive: true });
  }
}
