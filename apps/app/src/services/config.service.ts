import { serverConfigSchema, type ServerConfig } from '@datacairn/core/api';

import { request } from './http';

export function getServerConfig(): Promise<ServerConfig> {
  return request({ url: '/config', token: null }, serverConfigSchema);
}
