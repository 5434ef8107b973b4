import type { ReactNode } from 'react';

import { PaywallScreen } from '@/components/features/paywall/PaywallScreen';
import type { RouteProps } from '@/src/types/routes';

export function PaywallRoute({ route: { params } }: RouteProps<'Paywall'>): ReactNode {
  return <PaywallScreen courseSlug={params?.course} outcome={params?.checkout} />;
}
