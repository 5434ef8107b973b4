import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import type { RateLimit, RateLimitService } from '../services/rate-limit.service';
import type { Learner, SessionService } from '../services/session.service';
import type { Api } from './routing';

declare module 'fastify' {
  interface FastifyRequest {
    learner: Learner;
  }
}

/** Goes in the schema of a route that needs no sign-in, where OpenAPI reads it too. */
export const PUBLIC = { security: [] };

/** Guards every route of the scope that is not marked PUBLIC. */
export function requireSignIn(api: Api, sessions: SessionService): void {
  api.decorateRequest('learner');
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.schema?.security?.length === 0) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthorised');
    request.learner = await sessions.authenticate(token);
  });
}

export function limitByIp(
  rateLimits: RateLimitService,
  limit: RateLimit,
): (request: Pick<FastifyRequest, 'ip'>) => Promise<void> {
  return (request) => rateLimits.spend(limit, normalizeIP(request.ip));
}
