import { apiErrorSchema } from '@datacairn/core/api';
import { idSchema } from '@datacairn/core/progress';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

type Refusals = Record<'4xx' | '5xx', typeof apiErrorSchema>;

const refusals: Refusals = { '4xx': apiErrorSchema, '5xx': apiErrorSchema };

export const noContent = { 204: z.undefined(), ...refusals };

/** A reply is cut down to its schema, so no column leaves the server by accident. */
export function replies<Schema extends z.ZodType>(schema: Schema): { 200: Schema } & Refusals {
  return { 200: schema, ...refusals };
}

export function repliesWithFile(type: string): Record<string, unknown> {
  const schema = z.unknown().meta({ contentMediaType: type });
  return { 200: { content: { [type]: { schema } } }, ...refusals };
}

export const idParams = z.object({ id: idSchema });

/** Adds routes whose hooks, parsers and error handler reach no others. */
export async function addScope(
  parent: Api,
  prefix: string,
  fill: (scope: Api) => void | Promise<void>,
): Promise<void> {
  await parent.register(async (scope: Api) => fill(scope), { prefix });
}
