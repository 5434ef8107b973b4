import { afterEach, expect, test, vi } from 'vitest';

import { createMemoryBilling, SLOW_CHECKOUT_MS } from './memory-billing';

afterEach(() => vi.useRealTimers());

test('a checkout activates the plan, and Manage cancels it', async () => {
  const billing = createMemoryBilling();
  await billing.startCheckout('yearly');
  await billing.openManage();
  expect(await billing.restore()).toMatchObject({
    plan: 'yearly',
    status: 'active',
    cancel_at_period_end: true,
  });
});

test('a failing checkout changes nothing', async () => {
  const billing = createMemoryBilling({ fail: true });
  await expect(billing.startCheckout('monthly')).rejects.toThrow('billing_unavailable');
  expect((await billing.getEntitlement()).plan).toBe('none');
});

test('a slow checkout unlocks only in the end', async () => {
  vi.useFakeTimers();
  const billing = createMemoryBilling({ slow: true });
  void billing.startCheckout('monthly');
  await vi.advanceTimersByTimeAsync(SLOW_CHECKOUT_MS - 1);
  expect((await billing.getEntitlement()).plan).toBe('none');
  await vi.advanceTimersByTimeAsync(1);
  expect((await billing.getEntitlement()).plan).toBe('monthly');
});
