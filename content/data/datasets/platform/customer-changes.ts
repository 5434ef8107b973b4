import { group, range, sort } from 'd3-array';
import { randomStream, type Random } from '../../simulation/random';
import {
  day,
  dayOf,
  HOUR,
  LAST_DAY,
  MINUTE,
  momentOf,
  type Day,
  type Moment,
} from '../../simulation/time';
import type { Customer, World } from '../../simulation/world';
import { dealer, quota, redrawUntil } from '../planting';

/**
 * This day's batch holds every case that a merge must handle, in the twin too: inserts, updates,
 * deletes, repeats, two changes to one customer, and a backlog with updates already overtaken.
 */
export const BUSY_DAY = day('2025-12-15');
const BACKLOG_START = BUSY_DAY - 3;
const CLOSED_ACCOUNTS = 100;

export interface Profile {
  canton: string;
  email: string;
}

export interface Change {
  customerId: number;
  op: 'I' | 'U' | 'D';
  at: Moment;
  /** The row after the change; null after a delete. */
  profile: Profile | null;
  /** How its message must travel; otherwise chance decides. */
  transit?: 'prompt' | 'late' | 'backlog';
}

/** An update, as the way back from the row after it to the row before. */
interface Edit extends Pick<Change, 'at' | 'transit'> {
  undo: (after: Profile) => Profile;
}

const daytime = (date: Day, random: Random): Moment => momentOf(date, random.uniform(7, 22) * HOUR);
const withSuffix = (email: string, suffix: string): string => email.replace('@', `${suffix}@`);

function editDealer(world: World, random: Random): (customer: Customer) => Edit[] {
  const moves = quota(random, 2, 25);
  const changesEmail = quota(random, 9, 50);
  const mistypesEmail = quota(random, 1, 90);
  const dealTiming = dealer(random, { anytime: 47, backlog: 1, busy: 2 });
  const dealTypoTiming = dealer(random, { late: 2, backlog: 2, busy: 1 });

  const undoEmail = (after: Profile): Profile => ({
    ...after,
    email: withSuffix(after.email, `_${random.int(10, 99)}`),
  });
  const undoCorrection = (after: Profile): Profile => ({
    ...after,
    email: after.email.replace(/(.)@/, '$1$1@'),
  });

  return ({ signupDay, hub, canton }) => {
    if (signupDay >= BACKLOG_START) return [];
    const between = (first: Day, last: Day): Moment => daytime(random.int(first, last), random);
    const timings = {
      anytime: () => ({ at: between(signupDay + 1, LAST_DAY) }),
      late: () => ({ at: between(signupDay + 1, BACKLOG_START), transit: 'late' }),
      backlog: () => ({ at: between(BACKLOG_START, BACKLOG_START + 1), transit: 'backlog' }),
      busy: () => ({ at: between(BUSY_DAY, BUSY_DAY), transit: 'prompt' }),
    } satisfies Record<string, () => Omit<Edit, 'undo'>>;

    const edits: Edit[] = [];
    if (moves()) {
      const neighbour = redrawUntil(
        () => random.pick(world.customers),
        (other) => other.hub === hub && other.canton !== canton,
      );
      const undo = (after: Profile): Profile => ({ ...after, canton: neighbour.canton });
      edits.push({ ...timings[dealTiming()](), undo });
    }
    if (changesEmail()) edits.push({ ...timings[dealTiming()](), undo: undoEmail });
    if (mistypesEmail()) {
      const typo = { ...timings[dealTypoTiming()](), undo: undoEmail };
      const at = typo.at + random.int(2 * MINUTE, 40 * MINUTE);
      edits.push(typo, { at, transit: 'prompt', undo: undoCorrection });
    }
    return edits;
  };
}

/** Works backwards from today's row, so that replaying the history must end on it. */
function historyOf(customer: Customer, insertedAt: Moment, edits: Edit[]): Change[] {
  let profile: Profile = { canton: customer.canton, email: customer.email };
  const updates = sort(edits, (edit) => -edit.at).map(({ at, transit, undo }): Change => {
    const after = profile;
    profile = undo(after);
    return { customerId: customer.id, op: 'U', at, profile: after, transit };
  });
  return [{ customerId: customer.id, op: 'I', at: insertedAt, profile }, ...updates];
}

/** People who signed up, never ordered and had their account deleted. */
function closedAccounts(world: World, random: Random): Change[] {
  const dealSpan = dealer(random, { earlier: 7, endsOnBusyDay: 2, startsOnBusyDay: 1 });
  const models = world.customers.filter((customer) => customer.signupDay < BACKLOG_START);
  return range(Math.round(CLOSED_ACCOUNTS * world.scale)).flatMap((i): Change[] => {
    const customerId = world.customers.length + 1 + i;
    const { signupDay, canton, email } = random.pick(models);
    const { opened, closed } = {
      earlier: { opened: signupDay, closed: random.int(signupDay + 1, BACKLOG_START) },
      endsOnBusyDay: { opened: signupDay, closed: BUSY_DAY },
      startsOnBusyDay: { opened: BUSY_DAY, closed: random.int(BUSY_DAY + 1, LAST_DAY) },
    }[dealSpan()];
    const profile = { canton, email: withSuffix(email, `.${customerId}`) };
    return [
      { customerId, op: 'I', at: daytime(opened, random), profile, transit: 'prompt' },
      { customerId, op: 'D', at: daytime(closed, random), profile: null, transit: 'prompt' },
    ];
  });
}

/** Every change ever made to the customer table, oldest first. */
export function drawChanges(world: World): Change[] {
  const random = randomStream(world.seed, 'customer-changes');
  const ordersOf = group(world.orders, (order) => order.customer.id);
  const editsOf = editDealer(world, random);
  const histories = world.customers.flatMap((customer) => {
    const orderedAt = ordersOf.get(customer.id)?.[0]?.orderedAt ?? Infinity;
    const insertedAt =
      dayOf(orderedAt) === customer.signupDay
        ? Math.max(momentOf(customer.signupDay), orderedAt - random.int(2 * MINUTE, HOUR))
        : daytime(customer.signupDay, random);
    return historyOf(customer, insertedAt, editsOf(customer));
  });
  return sort([...histories, ...closedAccounts(world, random)], (change) => change.at);
}
