import { Client } from '@datacairn/server/test/client';
import { createScratchDatabase } from '@datacairn/server/test/database';
import { TestClock } from '@datacairn/server/test/test-clock';
import { afterAll } from 'vitest';
import { startDevStack, type DevStack } from '../dev-stack';

/** One test file's stack, on an empty database of its own. */
export async function stackForTests(): Promise<DevStack & { clock: TestClock; visitor: Client }> {
  const database = await createScratchDatabase();
  const clock = new TestClock();
  const stack = await startDevStack({
    databaseUrl: database.url,
    clock: clock.now,
    log: { level: 'silent' },
  });
  afterAll(async () => {
    await stack.close();
    await database.drop();
  });
  return { ...stack, clock, visitor: new Client(stack.server.app) };
}

/** Submits a stand-in's form as a browser would, without following where it leads. */
export function submitForm(url: string, fields: Record<string, string> = {}): Promise<Response> {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}
