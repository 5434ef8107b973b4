import { catalogueSchema, courseSchema, datasetSchema } from '@datacairn/core/api';
import { z } from 'zod';
import type { Services } from '../services';
import { idParams, replies, repliesWithFile, type Api } from './routing';

const PARQUET = 'application/vnd.apache.parquet';

const version = z.coerce.number().int().min(1).max(1_000_000);

export function contentRoutes(api: Api, { content }: Services): void {
  api.get('/catalogue', {
    schema: { summary: 'List the courses and datasets', response: replies(catalogueSchema) },
    handler: ({ learner }) => content.catalogue(learner.id),
  });

  api.get('/courses/:id', {
    schema: {
      summary: 'Read a course: lessons, labs and quizzes',
      params: idParams,
      response: replies(courseSchema),
    },
    handler: ({ learner, params }) => content.course(learner.id, params.id),
  });

  api.get('/datasets/:id', {
    schema: {
      summary: "Read a dataset's tables and the addresses of their files",
      params: idParams,
      querystring: z.object({ version: version.optional() }),
      response: replies(datasetSchema),
    },
    handler: ({ learner, params, query }) => content.dataset(learner.id, { ...params, ...query }),
  });

  api.get('/datasets/:id/:version/:sha256.parquet', {
    schema: {
      summary: 'Download one table',
      params: idParams.extend({ version, sha256: z.hash('sha256') }),
      response: repliesWithFile(PARQUET),
    },
    handler: async ({ learner, params }, reply) => {
      const bytes = await content.parquet(learner.id, params);
      return reply.type(PARQUET).send(bytes);
    },
  });
}
