import { z } from 'zod';
import { timeSchema } from '../progress';

/** Every error that the API gives, with its HTTP status. The app translates by code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_email: 400,
  invalid_name: 400,
  /** The session token is missing, unknown or expired. No other code means "sign in again". */
  unauthorised: 401,
  /** The sign-in code is wrong, used, expired, or ended by too many tries. */
  invalid_code: 401,
  invalid_google_token: 401,
  invalid_signature: 401,
  pro_required: 403,
  lessons_unfinished: 403,
  not_found: 404,
  /** Google does not own this address, and an account already has it. Carries `email`. */
  email_code_required: 409,
  /** Carries `cooldown_ends_at`. */
  exam_cooldown: 409,
  exam_passed: 409,
  /** Answers arrived for an attempt that has been scored. */
  exam_over: 409,
  already_subscribed: 409,
  no_subscription: 409,
  subscription_renews: 409,
  request_too_large: 413,
  too_many_codes: 429,
  too_many_requests: 429,
  server_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
  google_unavailable: 503,
  billing_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const ERROR_CODES = Object.keys(ERROR_STATUS) as ErrorCode[];

export const apiErrorSchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  cooldown_ends_at: timeSchema.optional(),
  email: z.string().optional(),
});

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
