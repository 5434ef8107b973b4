import { z } from 'zod';
import { localisedTextSchema } from '../content';
import { idSchema, timeSchema } from '../progress';

const facts = {
  code: z.string(),
  issued_name: z.string(),
  course_title: localisedTextSchema,
  issued_at: timeSchema,
};

export const certificateSchema = z.object({
  id: idSchema,
  course_id: idSchema,
  ...facts,
  /** The public verification page. */
  url: z.string(),
});

/** GET /certificates, newest first. The PDF is at GET /certificates/:id/pdf?locale=. */
export const certificateListSchema = z.object({ certificates: z.array(certificateSchema) });

/** GET /verify/:code, which needs no sign-in. */
export const verificationSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('valid'), ...facts }),
  z.object({ status: z.enum(['revoked', 'not_found']) }),
]);

export type Certificate = z.infer<typeof certificateSchema>;
export type CertificateList = z.infer<typeof certificateListSchema>;
export type Verification = z.infer<typeof verificationSchema>;
