import type { Client, Method } from './client';

export interface Operation {
  /** Such as `GET /api/courses/{id}`. */
  name: string;
  method: Method;
  path: string;
  parameters?: { name: string; in: 'path' | 'query' }[];
  requestBody?: { content: Record<string, { schema: { properties: object } }> };
}

/** Every route, as the server's own OpenAPI description lists it. */
export async function listOperations(client: Client): Promise<Operation[]> {
  const { body } = await client.get<{ paths: Record<string, Record<string, object>> }>(
    '/openapi.json',
  );
  return Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, operation]) => {
      const method = verb.toUpperCase() as Method;
      return { ...operation, name: `${method} ${path}`, method, path };
    }),
  );
}

export function fillPath(path: string, values: Record<string, unknown>): string {
  return path.replace(/\{(\w+)\}/g, (_match, name: string) => String(values[name]));
}
