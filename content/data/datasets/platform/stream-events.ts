import { groups, sort } from 'd3-array';
import { randomStream } from '../../simulation/random';
import { day, dayOf, HOUR, MINUTE, type Moment } from '../../simulation/time';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { eventsOf, type WebEvent } from '../growth/traffic';
import { dealer, quota } from '../planting';

const WEEK = { first: day('2025-12-01'), last: day('2025-12-07') };
const PARTITIONS = 4;

/** The shortest and longest wait of each kind, in seconds. */
const WAITS = {
  prompt: [1, 8],
  slow: [8, 4 * MINUTE],
  late: [6 * MINUTE, 4 * HOUR],
  resentSoon: [2, 2 * MINUTE],
  resentLater: [11 * MINUTE, 110 * MINUTE],
} as const;

interface Message {
  event: WebEvent;
  partition: number;
  offset: number;
  arrivedAt: Moment;
}

function messagesOf(world: World): Message[] {
  const random = randomStream(world.seed, 'stream-events');
  const dealDelay = dealer(random, { prompt: 26, slow: 3, late: 1 });
  // A purchase waits for the payment provider, so it is late more often than other steps.
  const dealPurchaseDelay = dealer(random, { prompt: 6, slow: 1, late: 1 });
  const isResent = quota(random, 1, 100);
  const dealResend = dealer(random, { resentSoon: 3, resentLater: 2 });
  const wait = (kind: keyof typeof WAITS): number => {
    const [shortest, longest] = WAITS[kind];
    return Math.round(shortest * (longest / shortest) ** random.uniform());
  };

  const arrivals = eventsOf(world)
    .filter(({ at }) => dayOf(at) >= WEEK.first && dayOf(at) <= WEEK.last)
    .flatMap((event) => {
      const delay = event.step === 'purchase' ? dealPurchaseDelay() : dealDelay();
      const first = { event, arrivedAt: event.at + wait(delay) };
      if (!isResent()) return [first];
      return [first, { event, arrivedAt: first.arrivedAt + wait(dealResend()) }];
    });
  return groups(
    sort(arrivals, ({ arrivedAt }) => arrivedAt),
    ({ event }) => event.visitorId % PARTITIONS,
  ).flatMap(([partition, log]) =>
    log.map((arrival, offset) => ({ ...arrival, partition, offset })),
  );
}

export const streamEvents = defineTable({
  name: 'stream_events',
  description: 'One row per message in the stream of funnel events for 1 to 7 December 2025.',
  rows: messagesOf,
  columns: {
    event_id: ['integer', 'Identifies the event; a redelivery repeats it.', (m) => m.event.id],
    partition_id: ['integer', 'The log that holds it: visitor_id modulo 4.', (m) => m.partition],
    log_offset: ['integer', 'Position in its partition by arrival, from 0.', (m) => m.offset],
    visitor_id: ['integer', 'The person who took the step.', (m) => m.event.visitorId],
    step: ['text', 'visit, product, cart, checkout or purchase.', (m) => m.event.step],
    event_at: ['timestamp', 'When it happened: event time.', (m) => m.event.at],
    arrived_at: ['timestamp', 'When the stream received it: processing time.', (m) => m.arrivedAt],
  },
  sortKey: ['partition_id', 'log_offset'],
});
