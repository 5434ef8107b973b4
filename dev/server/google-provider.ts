import { hash, randomUUID } from 'node:crypto';
import type { Clock, OpenIdProvider } from '@datacairn/server';
import { addHours, getUnixTime } from 'date-fns';
import {
  exportJWK,
  generateKeyPair,
  SignJWT,
  type GenerateKeyPairResult,
  type JSONWebKeySet,
  type JWTPayload,
} from 'jose';

export const TEST_CLIENT_ID = 'datacairn-dev';

const ALGORITHM = 'RS256';

/** A small OpenID provider that issues ID tokens shaped like Google's, under keys of its own. */
export class TestGoogle {
  readonly provider: OpenIdProvider;
  private key?: { kid: string; pair: Promise<GenerateKeyPairResult> };

  constructor(
    private readonly issuer: string,
    private readonly clock: Clock,
  ) {
    this.provider = { issuers: [issuer], keysUrl: `${issuer}/keys`, keysCooldownMs: 0 };
  }

  rotateKey(): void {
    this.key = undefined;
  }

  async publicKeys(): Promise<JSONWebKeySet> {
    const { kid, pair } = this.currentKey();
    return {
      keys: [{ ...(await exportJWK((await pair).publicKey)), kid, alg: ALGORITHM, use: 'sig' }],
    };
  }

  /** Any claim may be given a wrong value, to see the token refused. */
  async idToken(claims: JWTPayload & { email: string; nonce: string }): Promise<string> {
    const { kid, pair } = this.currentKey();
    const now = this.clock();
    const token = new SignJWT({
      iss: this.issuer,
      aud: TEST_CLIENT_ID,
      sub: hash('sha1', claims.email),
      email_verified: true,
      iat: getUnixTime(now),
      exp: getUnixTime(addHours(now, 1)),
      ...claims,
    });
    return token
      .setProtectedHeader({ alg: ALGORITHM, kid, typ: 'JWT' })
      .sign((await pair).privateKey);
  }

  private currentKey(): { kid: string; pair: Promise<GenerateKeyPairResult> } {
    this.key ??= { kid: randomUUID(), pair: generateKeyPair(ALGORITHM) };
    return this.key;
  }
}
