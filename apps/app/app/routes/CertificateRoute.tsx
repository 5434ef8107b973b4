import type { ReactNode } from 'react';

import { CertificateScreen } from '@/components/features/certificate/CertificateScreen';
import type { RouteProps } from '@/src/types/routes';

export function CertificateRoute({ route: { params } }: RouteProps<'Certificate'>): ReactNode {
  return <CertificateScreen id={params.id} />;
}
