import { Root } from '@datacairn/app/root';
import { registerRootComponent } from 'expo';

import type { AppServices } from '@/src/services/app-services';
import { backendBilling } from '@/src/services/billing.service';

import { crashLog } from './app/crash-log';
import { createMemoryBilling } from './app/memory-billing';
import { TestLogins } from './app/TestLogins';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;
/** Any of "memory", "fail" and "slow", joined by commas, replaces the test-mode checkout. */
const billingFlags = process.env.EXPO_PUBLIC_BILLING?.split(',');

const standIns: AppServices = {
  serverUrl,
  billing: billingFlags
    ? createMemoryBilling({
        fail: billingFlags.includes('fail'),
        slow: billingFlags.includes('slow'),
      })
    : backendBilling,
  crashReporter: crashLog,
  googleEndpoints: {
    authorizationEndpoint: `${serverUrl}/dev/google/authorize`,
    tokenEndpoint: `${serverUrl}/dev/google/token`,
  },
  ExtraSignIn: TestLogins,
};

registerRootComponent(() => <Root services={standIns} />);
