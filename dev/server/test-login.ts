import { hasPro } from '@datacairn/core/access';
import type { EmailVerify, Session } from '@datacairn/core/api';
import { LOCALES, type Locale } from '@datacairn/core/locale';
import { newSignInCode, type Api, type Clock, type Services } from '@datacairn/server';
import { z } from 'zod';
import type { TestVendor } from './billing-vendor';

const LEARNERS = {
  free: { email: 'free@datacairn.test', display_name: 'Fiona Frei', goal: 'beginner' },
  pro: { email: 'pro@datacairn.test', display_name: 'Paolo Prota', goal: 'intermediate' },
} as const;

/** Issues codes without a mail or an hourly limit. The real sign-in route accepts them. */
export class TestLogin {
  constructor(
    private readonly services: Services,
    private readonly vendor: TestVendor,
    private readonly clock: Clock,
  ) {}

  async signIn(email: string, locale?: Locale): Promise<Session> {
    return this.services.emailSignIn.signIn(await this.issueCode(email, locale));
  }

  /** Sets the fixed learner up first, so that one tap leads to the Catalogue. */
  async codeFor(learner: keyof typeof LEARNERS, locale?: Locale): Promise<EmailVerify> {
    const { profiles, billing } = this.services;
    const { email, ...onboarding } = LEARNERS[learner];
    const { profile } = await this.signIn(email, locale);
    if (profile.display_name === null) await profiles.update(profile.id, onboarding);
    if (learner === 'pro' && !hasPro(await billing.entitlement(profile.id), this.clock())) {
      await this.vendor.act({ user_id: profile.id, action: 'pay' });
    }
    return this.issueCode(email, locale);
  }

  private async issueCode(email: string, locale: Locale = 'en'): Promise<EmailVerify> {
    const issued = { email, code: newSignInCode() };
    await this.services.emailSignIn.expectCode(issued, locale);
    return issued;
  }
}

export function testLoginRoutes(dev: Api, testLogin: TestLogin): void {
  dev.post('/test-login', {
    schema: {
      body: z.object({ learner: z.enum(['free', 'pro']), locale: z.enum(LOCALES).optional() }),
    },
    handler: ({ body }) => testLogin.codeFor(body.learner, body.locale),
  });
}
