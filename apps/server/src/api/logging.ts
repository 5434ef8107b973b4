import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogSettings {
  level: 'info' | 'error' | 'silent';
  /** Standard output, unless given. */
  stream?: { write(line: string): void };
}

type LoggedError = { type: string; message: string; stack: string; cause?: LoggedError };

/** An error's own message can quote an address or a query's values, so its code stands in. */
function describeError(error: Error & { code?: unknown; responseCode?: unknown }): LoggedError {
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return {
    type: error.constructor.name,
    message: [error.code, error.responseCode].join(' ').trim(),
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** One line a request, naming its route but not its URL, which may hold a certificate's code. */
class RouteLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const route = `${request.method} ${request.routeOptions.url ?? '*'}`;
    const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    if (error) reply.log.error({ ...outcome, err: error }, route);
    else reply.log.info(outcome, route);
  }
}

export function loggingOptions(
  log: LogSettings,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return { logger: { ...log, serializers: { err: describeError } }, logController: new RouteLog() };
}
