import { CHECKOUT_OUTCOMES, type PaidPlan } from '@datacairn/core/api';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { queryClient } from '@/src/queries/client';
import { entitlementQuery, useHasPro } from '@/src/queries/entitlement';
import { useServices } from '@/src/services/app-services';
import type { RouteProps } from '@/src/types/routes';

export type CheckoutState = 'opened' | 'paid' | 'delayed' | 'declined' | 'abandoned';

const POLL_EVERY_MS = 1500;
const POLLS = 8;

/** The states that wait for a new entitlement, and what each becomes when none arrives. */
const AFTER_WAITING: Partial<Record<CheckoutState, CheckoutState>> = {
  opened: 'abandoned',
  paid: 'delayed',
};

export interface Checkout {
  state: CheckoutState | undefined;
  start: UseMutationResult<void, Error, PaidPlan>;
}

/** `outcome` is what the checkout's return link claims; only the entitlement unlocks anything. */
export function useCheckout(outcome: string | undefined): Checkout {
  const { billing } = useServices();
  const navigation = useNavigation<RouteProps<'Paywall'>['navigation']>();
  const hasPro = useHasPro();
  const [state, setState] = useState<CheckoutState>();
  const start = useMutation({
    mutationFn: billing.startCheckout,
    onSuccess: () => setState('opened'),
  });

  useEffect(() => {
    const claimed = CHECKOUT_OUTCOMES.find((known) => known === outcome);
    if (claimed) setState(claimed);
  }, [outcome]);

  useEffect(() => {
    // The next checkout may end the same way as the last.
    if (outcome && start.isPending) navigation.setParams({ checkout: undefined });
  }, [navigation, outcome, start.isPending]);

  useEffect(() => {
    const afterWaiting = state && AFTER_WAITING[state];
    if (hasPro || !afterWaiting) return;
    let polls = 0;
    const timer = setInterval(() => {
      // Time spent in the browser's checkout is not time spent waiting.
      if (AppState.currentState !== 'active') polls = 0;
      else if (++polls > POLLS) setState(afterWaiting);
      else void queryClient.prefetchQuery({ ...entitlementQuery, staleTime: 0 });
    }, POLL_EVERY_MS);
    return () => clearInterval(timer);
  }, [state, hasPro]);

  return { state: hasPro ? undefined : state, start };
}
