import type { DiscoveryDocument } from 'expo-auth-session';
import { createContext, use, type ComponentType } from 'react';

import type { BillingService } from './billing.service';
import type { CrashReporter } from './crash-report';

/** All that the app takes from outside. An entry point hands them to `Root`. */
export interface AppServices {
  /** The origin of our server. */
  serverUrl: string;
  billing: BillingService;
  /** Absent on the web, where Crashlytics does not run. */
  crashReporter: CrashReporter | undefined;
  googleEndpoints: DiscoveryDocument;
  /** Further ways to sign in, shown at the foot of Welcome. */
  ExtraSignIn?: ComponentType;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs Root above it.');
  return services;
}
