import type { Dataset } from '../../table';
import { customers } from '../shop/customers';
import { orders } from '../shop/orders';
import { accessLog } from './access-log';
import { dataCatalog } from './catalog';
import { customerCdc } from './customer-cdc';
import { dbtEdges, dbtNodes, dbtResults } from './dbt';
import { grants } from './grants';
import { lakeFiles, lakeSnapshots } from './lake';
import { parquetChunks } from './parquet-chunks';
import { pipelineRuns } from './pipeline-runs';
import { sparkStages, sparkTasks } from './spark-jobs';
import { sparkKeys } from './spark-keys';
import { streamEvents } from './stream-events';

export const platform: Dataset = {
  name: 'platform',
  version: 1,
  description: 'The records of a data platform: files, Spark jobs, pipelines, streams and access.',
  tables: [
    parquetChunks,
    sparkStages,
    sparkTasks,
    sparkKeys,
    lakeSnapshots,
    lakeFiles,
    customerCdc,
    pipelineRuns,
    dbtNodes,
    dbtEdges,
    dbtResults,
    streamEvents,
    dataCatalog,
    grants,
    accessLog,
    customers,
    orders,
  ],
};
