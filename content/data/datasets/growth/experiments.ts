import { groups, sum } from 'd3-array';
import { randomStream } from '../../simulation/random';
import { required } from '../../simulation/required';
import { day, momentOf, type Day } from '../../simulation/time';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { falseDawn, lostVisitors, trueLift, type Participant } from './arms';
import { sessionsOf } from './traffic';

const DURATION_DAYS = 28;

const EXPERIMENTS = [
  { name: 'checkout', start: day('2025-10-06'), design: trueLift },
  { name: 'banner', start: day('2025-11-03'), design: lostVisitors },
  { name: 'button', start: day('2025-12-01'), design: falseDawn },
];

function participantsFrom(start: Day, world: World): Participant[] {
  const end = momentOf(start + DURATION_DAYS);
  const sessions = sessionsOf(world).filter(
    ({ startedAt }) => startedAt >= momentOf(start) && startedAt < end,
  );
  return groups(sessions, (session) => session.visitorId).map(([visitorId, own]) => {
    const first = required(own[0], 'a first visit');
    const orders = own.flatMap(({ order }) => (order && order.orderedAt < end ? [order] : []));
    return {
      visitorId,
      device: first.device,
      assignedAt: first.startedAt,
      convertedAt: orders[0]?.orderedAt ?? null,
      revenue: sum(orders, (order) => (order.status === 'delivered' ? order.netAmount : 0)),
    };
  });
}

export const experiments = defineTable({
  name: 'experiments',
  description: 'One row per A/B test. Each was planned to split its visitors 50/50.',
  rows: () => EXPERIMENTS,
  columns: {
    experiment: ['text', 'What was changed: checkout, banner or button.', ({ name }) => name],
    start_date: ['date', 'First day of the test.', ({ start }) => start],
    end_date: ['date', 'Last day of the test, included.', ({ start }) => start + DURATION_DAYS - 1],
  },
  sortKey: ['start_date'],
});

export const assignments = defineTable({
  name: 'assignments',
  description: 'One row per A/B test and visitor, with what followed until the test ended.',
  rows: (world) =>
    EXPERIMENTS.flatMap(({ name, start, design }) => {
      const random = randomStream(world.seed, `experiment-${name}`);
      const drawn = design(participantsFrom(start, world), random, momentOf(start));
      return drawn.map(({ participant, arm }) => ({ name, arm, ...participant }));
    }),
  columns: {
    experiment: ['text', 'The test, as in experiments.', (row) => row.name],
    visitor_id: ['integer', 'The person, as in web_sessions.', (row) => row.visitorId],
    arm: ['text', 'control (old version) or treatment (new version).', (row) => row.arm],
    device: ['text', 'ios, android or web, at the time of assignment.', (row) => row.device],
    assigned_at: ['timestamp', 'Start of the first visit in the test.', (row) => row.assignedAt],
    converted_at: [
      'timestamp',
      'Time of the first order in the test, of any status; NULL without one.',
      (row) => row.convertedAt,
    ],
    revenue: [
      'money',
      'Net amount of delivered orders placed in the test, in CHF; 0 without any.',
      (row) => row.revenue,
    ],
  },
  sortKey: ['assigned_at', 'visitor_id'],
});
