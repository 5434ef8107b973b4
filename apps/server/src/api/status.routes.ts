import { healthSchema, serverConfigSchema, type ServerConfig } from '@datacairn/core/api';
import type { Services } from '../services';
import { PUBLIC } from './guards';
import { replies, type Api } from './routing';

export function statusRoutes(api: Api, { upkeep }: Services, config: ServerConfig): void {
  api.get('/health', {
    schema: {
      ...PUBLIC,
      summary: 'Check that this copy reaches its database',
      response: replies(healthSchema),
    },
    handler: async () => {
      await upkeep.checkHealth();
      return { status: 'ok' as const };
    },
  });

  api.get('/config', {
    schema: {
      ...PUBLIC,
      summary: 'List the optional services that are set up',
      response: replies(serverConfigSchema),
    },
    handler: () => config,
  });

  api.get('/openapi.json', {
    schema: { ...PUBLIC, summary: 'Read this description' },
    handler: () => api.swagger(),
  });
}
