import { expect, test } from 'vitest';
import type { Entitlement } from '../api';
import { canOpen, NO_ENTITLEMENT, wouldRenew } from './access';

const paid: Entitlement = {
  plan: 'monthly',
  status: 'active',
  current_period_end: '2026-03-28T12:00:00Z',
  cancel_at_period_end: false,
};

test('a free course opens for anyone, and a Pro course does not', () => {
  expect([true, false].map((is_free) => canOpen({ is_free }, NO_ENTITLEMENT, new Date(0)))).toEqual(
    [true, false],
  );
});

test.each([
  ['active', '2026-03-31T11:59:59.999Z', true],
  ['active', '2026-03-31T12:00:00Z', false],
  ['past_due', '2026-03-31T11:59:59.999Z', true],
  ['past_due', '2026-03-31T12:00:00Z', false],
  ['canceled', '2026-03-01T00:00:00Z', false],
  ['expired', '2026-03-01T00:00:00Z', false],
] as const)(
  'with a subscription that is %s, at %s a Pro course opens: %s',
  (status, now, opens) => {
    expect(canOpen({ is_free: false }, { ...paid, status }, new Date(now))).toBe(opens);
  },
);

test('a subscription renews until it is cancelled, even while a payment is overdue', () => {
  const cases: Entitlement[] = [
    paid,
    { ...paid, status: 'past_due' },
    { ...paid, cancel_at_period_end: true },
    NO_ENTITLEMENT,
  ];
  expect(cases.map(wouldRenew)).toEqual([true, true, false, false]);
});
