import { MAX_BATCH_ITEMS, MAX_REQUEST_BYTES, type PushRequest } from './protocol';
import type { QueueEntry } from './queue-entry';

const ENVELOPE_BYTES = 100;

/** As many of the first entries as one request may carry. */
export function nextBatch(entries: readonly QueueEntry[]): QueueEntry[] {
  const encoder = new TextEncoder();
  const batch: QueueEntry[] = [];
  let bytes = ENVELOPE_BYTES;
  for (const entry of entries.slice(0, MAX_BATCH_ITEMS)) {
    bytes += encoder.encode(`${JSON.stringify(entry.change.value)},`).length;
    if (bytes > MAX_REQUEST_BYTES && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

export function toPushRequest(batch: readonly QueueEntry[]): PushRequest {
  const request: PushRequest = { items: [], activity: [], snippets: [] };
  for (const { change } of batch) request[change.list].push(change.value);
  return request;
}
