import { sessionSchema, type GoogleSignIn, type Session } from '@datacairn/core/api';
import type { DiscoveryDocument } from 'expo-auth-session';

import { request } from './http';

export const GOOGLE_ENDPOINTS: DiscoveryDocument = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export const GOOGLE_REDIRECT_PATH = 'oauthredirect';

export function exchangeGoogleToken(data: GoogleSignIn): Promise<Session> {
  return request({ method: 'POST', url: '/auth/google', data, token: null }, sessionSchema);
}
