import { pullReplySchema, pushReplySchema } from '@datacairn/core/sync';
import type { SyncTransport } from '@/src/sync/sync-engine';
import { request } from './http';

/** Bound to one token, so that queued work can never reach whoever signs in next. */
export function progressService(token: string): SyncTransport {
  return {
    pull: (since) => request({ url: '/progress', params: { since }, token }, pullReplySchema),
    push: (data) => request({ method: 'PUT', url: '/progress', data, token }, pushReplySchema),
  };
}
