import type { BillingService } from './billing.service';
import type { CertificateService } from './certificate.service';
import type { ContentService } from './content.service';
import type { EmailSignInService } from './email-sign-in.service';
import type { ExamService } from './exam.service';
import type { GoogleSignInService } from './google-sign-in.service';
import type { ProfileService } from './profile.service';
import type { ProgressService } from './progress.service';
import type { RateLimitService } from './rate-limit.service';
import type { SessionService } from './session.service';
import type { UpkeepService } from './upkeep.service';

export interface Services {
  billing: BillingService;
  certificates: CertificateService;
  content: ContentService;
  emailSignIn: EmailSignInService;
  exams: ExamService;
  googleSignIn: GoogleSignInService;
  profiles: ProfileService;
  progress: ProgressService;
  rateLimits: RateLimitService;
  sessions: SessionService;
  upkeep: UpkeepService;
}
