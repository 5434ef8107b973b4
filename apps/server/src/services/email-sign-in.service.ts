import type { EmailRequest, EmailVerify, Session } from '@datacairn/core/api';
import type { Locale } from '@datacairn/core/locale';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@datacairn/core/names';
import { addMinutes } from 'date-fns';
import { ApiError } from '../api-error';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { Mailer } from '../gateways/smtp-mailer';
import { redeemCode, replaceCode } from '../repositories/sign-in.repository';
import { signInMail } from '../templates/sign-in-mail';
import { accountOfProvenAddress } from './proven-address';
import type { RateLimitService } from './rate-limit.service';
import { randomCode, type KeyedHash } from './secrets';
import type { SessionService } from './session.service';

const TRIES_PER_CODE = 5;

export function newSignInCode(): string {
  return randomCode('0123456789', SIGN_IN_CODE_LENGTH);
}

export class EmailSignInService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly hash: KeyedHash,
    private readonly mailer: Mailer,
    private readonly rateLimits: RateLimitService,
    private readonly sessions: SessionService,
  ) {}

  /** Never looks at the accounts, so neither reply nor timing tells whether the address has one. */
  async sendCode({ email, locale = 'en' }: EmailRequest): Promise<void> {
    await this.rateLimits.spend('codesToAddress', email);
    const code = newSignInCode();
    try {
      await this.mailer.send(signInMail(email, code, locale));
    } catch (error) {
      await this.rateLimits.refund('codesToAddress', email);
      throw error;
    }
    // Only now, so that a mail outage neither ends the last code nor grants free guesses.
    await this.expectCode({ email, code }, locale);
  }

  expectCode(sent: EmailVerify, locale: Locale): Promise<void> {
    return replaceCode(this.db, {
      ...this.hashes(sent),
      locale,
      tries_left: TRIES_PER_CODE,
      expires_at: addMinutes(this.clock(), SIGN_IN_CODE_MINUTES),
    });
  }

  async signIn(typed: EmailVerify): Promise<Session> {
    const now = this.clock();
    const locale = await redeemCode(this.db, this.hashes(typed), now);
    if (!locale) throw new ApiError('invalid_code');
    return this.sessions.open((tx) =>
      accountOfProvenAddress(tx, { email: typed.email, locale, created_at: now }),
    );
  }

  private hashes({ email, code }: EmailVerify): { email_hash: string; code_hash: string } {
    return { email_hash: this.hash('address', email), code_hash: this.hash('code', email, code) };
  }
}
