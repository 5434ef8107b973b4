import { z } from 'zod';
import { LOCALES } from '../locale';
import { MAX_EMAIL_LENGTH, normaliseCode, normaliseEmail, SIGN_IN_CODE_LENGTH } from '../names';
import { profileSchema } from './profile';

export const emailSchema = z
  .string()
  .overwrite(normaliseEmail)
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email({ pattern: z.regexes.html5Email, abort: true }))
  .regex(/@.+\../, 'needs a whole domain, such as example.com');

export const signInCodeSchema = z
  .string()
  .overwrite(normaliseCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`);

/** The language of the mail, and of the profile if this sign-in creates one. */
const locale = z.enum(LOCALES).optional();

/** POST /auth/email/request → 204 */
export const emailRequestSchema = z.object({ email: emailSchema, locale });

/** POST /auth/email/verify → Session */
export const emailVerifySchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** POST /auth/google → Session. The app makes up the nonce and gives it to Google too. */
export const googleSignInSchema = z.object({
  id_token: z.string().min(1).max(8192),
  nonce: z.string().min(1).max(255),
  locale,
});

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });

export type EmailRequest = z.infer<typeof emailRequestSchema>;
export type EmailVerify = z.infer<typeof emailVerifySchema>;
export type GoogleSignIn = z.infer<typeof googleSignInSchema>;
export type Session = z.infer<typeof sessionSchema>;
