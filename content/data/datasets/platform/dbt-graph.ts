import { randomStream, type Random } from '../../simulation/random';
import { perWorld } from '../per-world';
import { redrawUntil, sample } from '../planting';
import {
  GENERIC_TESTS,
  MODELS,
  RAW_TABLES,
  SINGULAR_TESTS,
  type Materialization,
} from './dbt-project';

const MARTS_ON_SOURCES = 2;

type Layer = 'raw' | 'staging' | 'intermediate' | 'mart';

export interface DbtNode {
  name: string;
  kind: 'source' | 'model' | 'test';
  layer: Layer;
  materialization: Materialization | null;
  parents: string[];
}

function layerOf(modelName: string): Layer {
  if (modelName.startsWith('stg_')) return 'staging';
  return modelName.startsWith('int_') ? 'intermediate' : 'mart';
}

function source(name: string): DbtNode {
  return { name, kind: 'source', layer: 'raw', materialization: null, parents: [] };
}

function model(name: string, materialization: Materialization, parents: string[]): DbtNode {
  return { name, kind: 'model', layer: layerOf(name), materialization, parents };
}

function test(name: string, tested: string): DbtNode {
  return { name, kind: 'test', layer: layerOf(tested), materialization: null, parents: [tested] };
}

const SOURCES = RAW_TABLES.map((table) => source(`src_${table}`));
const STAGING = RAW_TABLES.map((table) => model(`stg_${table}`, 'view', [`src_${table}`]));
const DERIVED = MODELS.map(([name, stored, parents]) => model(name, stored, parents.split(' ')));
const GENERIC = GENERIC_TESTS.map(([check, on, column]) => test(`${check}_${on}_${column}`, on));
const SINGULAR = SINGULAR_TESTS.map(([name, tested]) => test(name, tested));

/** The models built on a model, directly or not. */
export function modelsDownstream(nodes: DbtNode[], root: string): string[] {
  const reached = [root];
  for (const { name, kind, parents } of nodes) {
    if (kind === 'model' && parents.some((parent) => reached.includes(parent))) reached.push(name);
  }
  return reached.slice(1);
}

/** The same nodes under other edges, so that an answer must really walk the graph. */
function rewired(random: Random): DbtNode[] {
  const marts = DERIVED.filter((node) => node.layer === 'mart');
  const bypassing = sample(random, marts, MARTS_ON_SOURCES);
  const derived = DERIVED.map((node, i) => {
    const parents = sample(random, [...STAGING, ...DERIVED.slice(0, i)], node.parents.length);
    if (bypassing.includes(node)) parents[0] = random.pick(SOURCES);
    return { ...node, parents: parents.map((parent) => parent.name) };
  });
  const singular = SINGULAR.map(({ name }) => test(name, random.pick(DERIVED).name));
  return [...SOURCES, ...STAGING, ...derived, ...GENERIC, ...singular];
}

/** Parents come before their children; a node's id is its position, counted from 1. */
export const dbtGraphOf = perWorld((world): DbtNode[] => {
  if (world.variant === 'full')
    return [...SOURCES, ...STAGING, ...DERIVED, ...GENERIC, ...SINGULAR];
  const random = randomStream(world.seed, 'dbt-graph');
  return redrawUntil(
    () => rewired(random),
    (nodes) => {
      const affected = modelsDownstream(nodes, 'stg_orders');
      return affected.includes('fct_orders') && affected.length >= 8 && affected.length <= 12;
    },
  );
});
