import { DatabaseError } from 'pg';
import { z } from 'zod';
import { DatabaseUnreachableError } from './db/database';
import { SetupError } from './setup-error';

const busyPort = z.object({ code: z.literal('EADDRINUSE'), port: z.number() });

function explainDatabase(cause: unknown): string {
  const reason = cause instanceof Error ? cause.message : '';
  // The driver itself raises "SASL: …" when the server wants a password and the URL has none.
  if (cause instanceof DatabaseError || reason.startsWith('SASL')) {
    return `PostgreSQL refused the connection (${reason}): set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE with the right user and password.`;
  }
  return `PostgreSQL does not answer (${reason || 'connection refused'}): start it, or set DATABASE_URL to where it runs.`;
}

/** One sentence, with the fix, for a failure that lies in the set-up. Any other is thrown on. */
export function explainStartFailure(error: unknown): string {
  if (error instanceof SetupError) return error.message;
  if (error instanceof DatabaseUnreachableError) return explainDatabase(error.cause);
  const port = busyPort.safeParse(error).data?.port;
  if (port)
    return `Port ${port} is in use: stop the program that holds it, or set PORT to another.`;
  throw error;
}

export function exitOnStartFailure(error: unknown): never {
  console.error(explainStartFailure(error));
  process.exit(1);
}
