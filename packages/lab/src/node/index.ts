/// <reference lib="dom" />
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LAB_LIMITS } from '@datacairn/core/check';

import { decodeTables } from '../engine/decode-tables';
import { createEngine, type ClosableEngine } from '../engine/engine';
import { createLauncher } from '../engine/launcher';
import type { Dataset } from '../engine/types';
import type { ArrowTable } from '../worker/runtime';
import { nodePlatform } from './platform';

export interface NodeEngineOptions {
  /** The folder that holds `<sha256>.parquet`. */
  dataDir?: string;
  timeoutMs?: number;
}

export interface NodeEngine extends ClosableEngine {
  /** A dataset of the tables that a script creates. Without a twin's script, the twin is the same. */
  datasetFromSql: (data: string, twin?: string) => Promise<Dataset>;
}

/** The shipped engines in worker threads. Each is built and started when first used. */
export function createNodeEngine(options: NodeEngineOptions = {}): NodeEngine {
  const { dataDir = '.', timeoutMs = LAB_LIMITS.timeoutMs } = options;
  const launch = createLauncher(nodePlatform);
  const scripted = new WeakMap<Dataset['tables'], ArrowTable[]>();

  async function readParquet(sha256: string): Promise<Blob> {
    return new Blob([await readFile(join(dataDir, `${sha256}.parquet`))]);
  }

  async function readTables(dataset: Dataset): Promise<ArrowTable[]> {
    return scripted.get(dataset.tables) ?? decodeTables(dataset, readParquet, launch);
  }

  async function datasetFromSql(dataScript: string, twinScript = dataScript): Promise<Dataset> {
    const { tablesFromScripts } = await import('./script-tables');
    const arrowTables = await tablesFromScripts(dataScript, twinScript);
    const tables = arrowTables.map(({ name, data, twin }) => ({
      name,
      data: { sha256: hash('sha256', data) },
      twin: { sha256: hash('sha256', twin) },
    }));
    scripted.set(tables, arrowTables);
    return { tables };
  }

  return { ...createEngine({ launch, readTables, timeoutMs, oneAtATime: false }), datasetFromSql };
}
