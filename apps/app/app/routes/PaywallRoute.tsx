import type { ReactNode } from 'react';

import { PaywallScreen } from '@/components/features/paywall/PaywallScreen';
import { useGoBack } from '@/src/hooks/use-go-back';
import type { RouteProps } from '@/src/types/routes';

export function PaywallRoute({ route: { params } }: RouteProps<'Paywall'>): ReactNode {
  const goBack = useGoBack();
  return <PaywallScreen courseSlug={params?.course} outcome={params?.checkout} onClose={goBack} />;
}
