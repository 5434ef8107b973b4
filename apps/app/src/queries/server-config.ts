import type { ServerConfig } from '@datacairn/core/api';
import { useQuery } from '@tanstack/react-query';

import { getServerConfig } from '@/src/services/config.service';

export function useServerConfig(): ServerConfig | undefined {
  return useQuery({ queryKey: ['server-config'], queryFn: getServerConfig }).data;
}
