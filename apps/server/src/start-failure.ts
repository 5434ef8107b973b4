import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { z } from 'zod';
import { DatabaseUnreachableError, SQL_STATE } from './db/database';
import { SetupError } from './setup-error';

const listenFailure = z.object({
  syscall: z.enum(['listen', 'getaddrinfo']),
  code: z.string(),
  port: z.number().optional(),
});

const codedError = z.object({ code: z.string().catch(''), message: z.string() });

function explainConnection(cause: unknown): string {
  const { code, message: reason = '' } = codedError.safeParse(cause).data ?? {};
  if (code === 'ERR_INVALID_URL') {
    return 'DATABASE_URL must be a valid URL: percent-encode any special character in its password.';
  }
  if (code === SQL_STATE.noSuchDatabase) {
    return `PostgreSQL refused the connection (${reason}): create it with createdb, or name another in DATABASE_URL.`;
  }
  // The driver itself raises "SASL: …" when the server wants a password and the URL has none.
  if (cause instanceof DatabaseError || reason.startsWith('SASL')) {
    return `PostgreSQL refused the connection (${reason}): set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE with the right user and password.`;
  }
  return `PostgreSQL does not answer (${reason || 'connection refused'}): start it, or set DATABASE_URL to where it runs.`;
}

function explainListening({ code, port }: z.infer<typeof listenFailure>): string {
  if (code === 'EADDRINUSE') {
    return `Port ${port} is in use: stop the program that holds it, or set PORT to another.`;
  }
  if (code === 'EACCES') return `This user may not open port ${port}: set PORT to 1024 or above.`;
  return `HOST is no address of this machine (${code}): set it to 127.0.0.1 or 0.0.0.0.`;
}

/** One sentence, with the fix, for a failure that lies in the set-up. Any other is thrown on. */
export function explainStartFailure(error: unknown): string {
  if (error instanceof SetupError) return error.message;
  if (error instanceof DatabaseUnreachableError) return explainConnection(error.cause);
  if (error instanceof DrizzleQueryError && error.cause instanceof DatabaseError) {
    const { code, message } = error.cause;
    if (code === SQL_STATE.notPermitted || code === SQL_STATE.readOnly) {
      return `PostgreSQL refused a write (${message}): set DATABASE_URL to the primary server and the user who owns the database.`;
    }
  }
  const failure = listenFailure.safeParse(error).data;
  if (failure) return explainListening(failure);
  throw error;
}

export function exitOnStartFailure(error: unknown): never {
  console.error(explainStartFailure(error));
  process.exit(1);
}
