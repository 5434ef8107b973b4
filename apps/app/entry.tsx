import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { Root } from './app/Root';
import type { AppServices } from './src/services/app-services';
import { backendBilling } from './src/services/billing.service';
import { connectCrashlytics } from './src/services/crashlytics';
import { GOOGLE_ENDPOINTS } from './src/services/google.service';

function serverUrl(): string {
  if (Platform.OS === 'web') return location.origin;
  const configured: unknown = Constants.expoConfig?.extra?.publicUrl;
  if (typeof configured !== 'string') throw new Error('Set PUBLIC_URL when building for a phone.');
  return new URL(configured).origin;
}

const services: AppServices = {
  serverUrl: serverUrl(),
  billing: backendBilling,
  crashReporter: connectCrashlytics(),
  googleEndpoints: GOOGLE_ENDPOINTS,
};

registerRootComponent(() => <Root services={services} />);
