import { emailSchema } from '@datacairn/core/api';
import { fromUnixTime } from 'date-fns';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../api-error';

export interface GoogleIdentity {
  subject: string;
  email: string;
  /** Gmail or Workspace. Any other address may have changed hands since Google checked it. */
  googleOwnsEmail: boolean;
  expiresAt: Date;
}

export interface GoogleVerifier {
  /** Rejects with `invalid_google_token` or `google_unavailable`. */
  verify(
    idToken: string,
    expected: { clientIds: string[]; nonce: string; now: Date },
  ): Promise<GoogleIdentity>;
}

export interface OpenIdProvider {
  issuers: string[];
  keysUrl: string;
  /** How soon an unknown key id may cause the keys to be fetched again. */
  keysCooldownMs: number;
}

export const GOOGLE: OpenIdProvider = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  keysCooldownMs: 30_000,
};

const claimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema,
  email_verified: z.literal([true, 'true']),
  hd: z.string().optional(),
});

/** Tells a failure to fetch the keys from a token that names none of them. */
function providerKeys({ keysUrl, keysCooldownMs }: OpenIdProvider): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(keysUrl), { cooldownDuration: keysCooldownMs });
  return (header, token) =>
    findKey(header, token).catch((cause: unknown) => {
      const tokenAtFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw tokenAtFault ? cause : new ApiError('google_unavailable', {}, { cause });
    });
}

export function createGoogleVerifier(provider: OpenIdProvider): GoogleVerifier {
  const keys = providerKeys(provider);

  return {
    async verify(idToken, { clientIds, nonce, now }): Promise<GoogleIdentity> {
      const { payload } = await jwtVerify(idToken, keys, {
        algorithms: ['RS256'],
        issuer: provider.issuers,
        audience: clientIds,
        currentDate: now,
      }).catch((error: unknown) => {
        throw error instanceof ApiError ? error : new ApiError('invalid_google_token');
      });
      const claims = claimsSchema.safeParse(payload).data;
      if (claims?.nonce !== nonce) throw new ApiError('invalid_google_token');
      return {
        subject: claims.sub,
        email: claims.email,
        googleOwnsEmail: Boolean(claims.hd) || /@(gmail|googlemail)\.com$/.test(claims.email),
        expiresAt: fromUnixTime(claims.exp),
      };
    },
  };
}
