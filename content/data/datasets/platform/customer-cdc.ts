import { randomStream, type Random } from '../../simulation/random';
import { DAY, dayOf, HOUR, LAST_DAY, MINUTE, momentOf, type Moment } from '../../simulation/time';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { quota } from '../planting';
import { BUSY_DAY, drawChanges, type Change } from './customer-changes';

const LONGEST_DELAY_DAYS = 6;

interface Message extends Change {
  lsn: number;
  loadedAt: Moment;
}

const ARRIVALS = {
  prompt: (at, random) => at + random.int(20, 15 * MINUTE),
  late: (at, random) =>
    at + DAY + Math.ceil(random.uniform(0.2, 1) ** 3 * (LONGEST_DELAY_DAYS - 1) * DAY),
  backlog: (_, random) => momentOf(BUSY_DAY, random.uniform(9, 10) * HOUR),
} satisfies Record<string, (at: Moment, random: Random) => Moment>;

function messagesOf(world: World): Message[] {
  const random = randomStream(world.seed, 'customer-cdc');
  const isDelayed = quota(random, 1, 42);
  const repeats = quota(random, 1, 55);
  const repeatsWhenBusy = quota(random, 1, 8);

  return drawChanges(world).flatMap((change, i) => {
    const canBeLate = dayOf(change.at) + LONGEST_DELAY_DAYS < LAST_DAY;
    const transit = change.transit ?? (canBeLate && isDelayed() ? 'late' : 'prompt');
    const message = { ...change, lsn: i + 1, loadedAt: ARRIVALS[transit](change.at, random) };
    const isRepeated = dayOf(message.loadedAt) === BUSY_DAY ? repeatsWhenBusy() : repeats();
    if (!isRepeated) return [message];
    return [message, { ...message, loadedAt: message.loadedAt + random.int(MINUTE, 40 * MINUTE) }];
  });
}

export const customerCdc = defineTable({
  name: 'customer_cdc',
  description: 'One row per message about a change to a customer. Some come late, some twice.',
  rows: messagesOf,
  columns: {
    lsn: ['integer', 'Log sequence number: the true order. A repeat keeps it.', (m) => m.lsn],
    customer_id: [
      'integer',
      'The customer; deleted ones are not in customers.',
      (m) => m.customerId,
    ],
    op: ['text', 'I (insert), U (update) or D (delete).', (m) => m.op],
    changed_at: ['timestamp', 'When the change happened in the shop.', (m) => m.at],
    loaded_at: ['timestamp', 'When the message reached the warehouse.', (m) => m.loadedAt],
    canton: ['text', 'Canton after the change; NULL for D.', (m) => m.profile?.canton ?? null],
    email: ['text', 'E-mail after the change; NULL for D.', (m) => m.profile?.email ?? null],
  },
  sortKey: ['loaded_at', 'lsn'],
});
