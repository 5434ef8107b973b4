import { ERROR_STATUS, type ErrorCode } from '@datacairn/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import { isOutage } from '../db/database';

/** The fields that people type have codes of their own, for the app to translate. */
const FIELD_CODES = new Map<string, ErrorCode>([
  ['/email', 'invalid_email'],
  ['/code', 'invalid_code'],
  ['/display_name', 'invalid_name'],
]);

const MAX_PATH_LENGTH = 120;

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (isOutage(error)) return new ApiError('service_unavailable');

  const [issue] = error.validation ?? [];
  if (issue) {
    const path = issue.instancePath.slice(1, MAX_PATH_LENGTH).replaceAll('/', '.');
    const message = `${path || error.validationContext}: ${issue.message}`;
    return new ApiError(FIELD_CODES.get(issue.instancePath) ?? 'invalid_request', { message });
  }

  const { statusCode = 500, message } = error;
  if (statusCode === ERROR_STATUS.request_too_large) return new ApiError('request_too_large');
  return statusCode < 500
    ? new ApiError('invalid_request', { message })
    : new ApiError('server_error');
}

/** Sets the reply's status and headers for an error, and logs it if the fault is on our side. */
export function prepareRefusal(error: FastifyError, reply: FastifyReply): ApiError {
  const refusal = toApiError(error);
  const status = ERROR_STATUS[refusal.code];
  if (status >= 500) reply.log.error({ err: error }, refusal.code);
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  reply.status(status).header('cache-control', 'no-store');
  return refusal;
}

export function sendError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { body } = prepareRefusal(error, reply);
  reply.type('application/json').send(body);
}
