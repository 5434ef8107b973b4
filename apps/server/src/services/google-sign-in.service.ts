import { hash } from 'node:crypto';
import type { GoogleSignIn, Session } from '@datacairn/core/api';
import type { Locale } from '@datacairn/core/locale';
import { addHours } from 'date-fns';
import { ApiError } from '../api-error';
import type { Clock } from '../clock';
import type { Database, Executor } from '../db/database';
import type { GoogleIdentity, GoogleVerifier } from '../gateways/google-verifier';
import {
  insertProfileIfNew,
  lockLinkedProfile,
  updateProfile,
  type ProfileRow,
} from '../repositories/profiles.repository';
import { claimNonce } from '../repositories/sign-in.repository';
import { accountOfProvenAddress } from './proven-address';
import type { SessionService } from './session.service';

export class GoogleSignInService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly google: GoogleVerifier,
    private readonly clientIds: string[],
    private readonly sessions: SessionService,
  ) {}

  async signIn({ id_token, nonce, locale = 'en' }: GoogleSignIn): Promise<Session> {
    const { clientIds } = this;
    if (clientIds.length === 0) throw new ApiError('google_unavailable');
    const identity = await this.google.verify(id_token, { clientIds, nonce, now: this.clock() });

    // Remembered past the token's end, in case the clocks of two copies differ.
    const used = { nonce_hash: hash('sha256', nonce), expires_at: addHours(identity.expiresAt, 1) };
    if (!(await claimNonce(this.db, used))) throw new ApiError('invalid_google_token');

    return this.sessions.open((tx) => this.accountOf(tx, identity, locale));
  }

  private async accountOf(
    tx: Executor,
    { subject, email, googleOwnsEmail }: GoogleIdentity,
    locale: Locale,
  ): Promise<ProfileRow> {
    const fresh = { email, locale, created_at: this.clock() };
    if (!googleOwnsEmail) {
      await insertProfileIfNew(tx, { ...fresh, auth_subject: subject, email_proven: false });
    }
    const linked = await lockLinkedProfile(tx, subject);
    if (linked) return linked;
    if (!googleOwnsEmail) throw new ApiError('email_code_required', { email });
    const { id } = await accountOfProvenAddress(tx, fresh);
    return updateProfile(tx, id, { auth_subject: subject });
  }
}
