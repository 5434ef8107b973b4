import {
  profileSchema,
  sessionSchema,
  type EmailRequest,
  type EmailVerify,
  type Profile,
  type ProfileUpdate,
  type Session,
} from '@datacairn/core/api';
import { request, send } from './http';

export const authService = {
  requestCode: (data: EmailRequest): Promise<void> =>
    send({ method: 'POST', url: '/auth/email/request', data, token: null }),
  verifyCode: (data: EmailVerify): Promise<Session> =>
    request({ method: 'POST', url: '/auth/email/verify', data, token: null }, sessionSchema),
  logOut: (token: string): Promise<void> =>
    send({ method: 'POST', url: '/auth/logout', data: {}, token }),
  getProfile: (token: string): Promise<Profile> => request({ url: '/me', token }, profileSchema),
  updateProfile: (token: string, data: ProfileUpdate): Promise<Profile> =>
    request({ method: 'PUT', url: '/me', data, token }, profileSchema),
  deleteAccount: (): Promise<void> => send({ method: 'DELETE', url: '/me' }),
};
