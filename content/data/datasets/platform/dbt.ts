import { randomStream, type Random } from '../../simulation/random';
import { required } from '../../simulation/required';
import type { Day } from '../../simulation/time';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { QUARTER_DAYS } from '../fourth-quarter';
import { sample } from '../planting';
import { dbtGraphOf, modelsDownstream, type DbtNode } from './dbt-graph';
import { DOUBLE_LOAD_DAY } from './pipeline-runs';

const DOUBLE_LOAD_TEST = 'unique_stg_orders_order_id';
const TYPICAL_MS = { view: 900, table: 42_000, incremental: 11_000, test: 2_200 };

/** How often each fails, relative to the others. */
const FRAGILE_NODES = {
  not_null_stg_deliveries_delivered_at: 4,
  accepted_values_stg_web_sessions_device: 3,
  relationships_fct_orders_customer_id: 3,
  assert_totals_match_ledger: 2,
  not_null_stg_customers_email: 1,
  int_visitor_journeys: 2,
};

interface Result {
  day: Day;
  nodeId: number;
  status: 'success' | 'fail' | 'skipped';
  durationMs: number;
}

function drawFailures(random: Random): Map<Day, string> {
  const days = sample(random, QUARTER_DAYS, random.int(11, 16));
  const failures = new Map<Day, string>(days.map((day) => [day, random.choose(FRAGILE_NODES)]));
  return failures.set(DOUBLE_LOAD_DAY, DOUBLE_LOAD_TEST);
}

/** As in `dbt build`, nothing is built on a model that failed or whose test did. */
function statusesAfter(failure: string, nodes: DbtNode[]): (node: DbtNode) => Result['status'] {
  const failed = required(
    nodes.find((node) => node.name === failure),
    `the dbt node ${failure}`,
  );
  const unbuilt =
    failed.kind === 'test'
      ? failed.parents.flatMap((tested) => modelsDownstream(nodes, tested))
      : [failure, ...modelsDownstream(nodes, failure)];
  return (node) => {
    if (node === failed) return 'fail';
    const needs = [node.name, ...node.parents];
    return needs.some((name) => unbuilt.includes(name)) ? 'skipped' : 'success';
  };
}

function resultsOf(world: World): Result[] {
  const random = randomStream(world.seed, 'dbt-results');
  const nodes = dbtGraphOf(world);
  const failures = drawFailures(random);
  const runnable = nodes
    .map((node, i) => ({ node, nodeId: i + 1, effort: random.logNormal(1, 0.5) }))
    .filter(({ node }) => node.kind !== 'source');

  return QUARTER_DAYS.flatMap((day) => {
    const failure = failures.get(day);
    const statusOf = failure === undefined ? undefined : statusesAfter(failure, nodes);
    return runnable.map(({ node, nodeId, effort }) => {
      const status = statusOf?.(node) ?? 'success';
      const ms = random.logNormal(TYPICAL_MS[node.materialization ?? 'test'] * effort, 0.15);
      return { day, nodeId, status, durationMs: status === 'skipped' ? 0 : Math.round(ms) };
    });
  });
}

export const dbtNodes = defineTable({
  name: 'dbt_nodes',
  description: 'One row per source, model or test of the dbt project.',
  rows: dbtGraphOf,
  columns: {
    node_id: ['integer', 'Identifies the node.', (_, i) => i + 1],
    node_name: ['text', 'Its unique name, such as stg_orders.', (node) => node.name],
    kind: ['text', 'source, model or test.', (node) => node.kind],
    layer: [
      'text',
      'raw, staging, intermediate or mart; a test has the layer of its model.',
      (node) => node.layer,
    ],
    materialization: [
      'text',
      'view, table or incremental; NULL for sources and tests.',
      (node) => node.materialization,
    ],
  },
  sortKey: ['node_id'],
});

export const dbtEdges = defineTable({
  name: 'dbt_edges',
  description: 'One row per dependency between two nodes. A test is a child of its model.',
  rows: (world) => {
    const nodes = dbtGraphOf(world);
    const idOf = (name: string): number => nodes.findIndex((node) => node.name === name) + 1;
    return nodes.flatMap(({ name, parents }) =>
      parents.map((parent) => ({ parentId: idOf(parent), childId: idOf(name) })),
    );
  },
  columns: {
    parent_id: ['integer', 'The node that is read, as in dbt_nodes.', (edge) => edge.parentId],
    child_id: ['integer', 'The node that reads it.', (edge) => edge.childId],
  },
  sortKey: ['parent_id', 'child_id'],
});

export const dbtResults = defineTable({
  name: 'dbt_results',
  description: 'One row per model or test and daily build, October to December 2025.',
  rows: resultsOf,
  columns: {
    run_date: ['date', 'The day whose data was built.', (result) => result.day],
    node_id: ['integer', 'The model or test, as in dbt_nodes.', (result) => result.nodeId],
    status: [
      'text',
      'success, fail, or skipped after a failure upstream.',
      (result) => result.status,
    ],
    duration_ms: ['integer', 'Milliseconds taken; 0 if skipped.', (result) => result.durationMs],
  },
  sortKey: ['run_date', 'node_id'],
});
