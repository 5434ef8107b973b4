import type { ApiErrorBody, ErrorCode } from '@datacairn/core/api';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is malformed.',
  invalid_email: 'This e-mail address cannot receive mail.',
  invalid_name: 'This name cannot be used.',
  unauthorised: 'Sign in to continue.',
  invalid_code: 'This code is wrong or no longer works. Check it, or ask for a new one.',
  invalid_google_token: 'Google did not confirm this sign-in. Try again.',
  invalid_signature: 'The signature or timestamp of this webhook is wrong.',
  pro_required: 'This needs a Pro subscription.',
  lessons_unfinished: 'Finish every lesson of the course first.',
  not_found: 'There is nothing here.',
  email_code_required: 'This address already has an account. Sign in with an e-mail code.',
  exam_cooldown: 'This exam can be retaken once the cooldown has ended.',
  exam_passed: 'This exam has already been passed.',
  exam_over: 'This attempt has ended, so the answers were not saved.',
  already_subscribed: 'There is already a subscription. Manage it instead.',
  no_subscription: 'There is no subscription to manage.',
  subscription_renews: 'Cancel the subscription before deleting the account.',
  request_too_large: 'A request is limited to 1 MB.',
  too_many_codes:
    'Too many codes were sent to this address. Use the latest, or wait up to an hour.',
  too_many_requests: 'Too many requests. Try again shortly.',
  server_error: 'Something went wrong on our side.',
  service_unavailable: 'The service is unavailable for a moment. Try again shortly.',
  mail_unavailable: 'The code could not be sent just now. Try again shortly.',
  google_unavailable: 'Google sign-in is unavailable. Use an e-mail code.',
  billing_unavailable: 'Subscriptions are unavailable.',
};

type Details = Partial<Omit<ApiErrorBody, 'code'>> & { retryAfterSeconds?: number };

/** A refusal that the caller is meant to read. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly body: ApiErrorBody;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    { retryAfterSeconds, ...details }: Details = {},
    options?: ErrorOptions,
  ) {
    super(details.message ?? MESSAGES[code], options);
    this.body = { code, ...details, message: this.message };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function found<Thing>(thing: Thing | undefined): Thing {
  if (thing === undefined) throw new ApiError('not_found');
  return thing;
}
