import type { Certificate, Verification } from '@datacairn/core/api';
import { certificateFileName, readCertificateCode } from '@datacairn/core/certificate';
import type { Locale } from '@datacairn/core/locale';
import { found } from '../api-error';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import {
  findCertificateByCode,
  listCertificates,
  type CertificateRow,
} from '../repositories/certificates.repository';
import { findProfile } from '../repositories/profiles.repository';
import { certificatePdf } from '../templates/certificate-pdf';
import { closeOverdueAttempts } from './exam-scoring';

export class CertificateService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly publicUrl: string,
  ) {}

  async list(userId: string): Promise<Certificate[]> {
    await closeOverdueAttempts(this.db, userId, this.clock());
    const rows = await listCertificates(this.db, userId);
    return rows.filter(({ revoked }) => !revoked).map((row) => this.toCertificate(row));
  }

  /** Revoked or not, since a pass is final. */
  async forCourse(userId: string, courseId: string): Promise<Certificate> {
    const rows = await listCertificates(this.db, userId);
    return this.toCertificate(found(rows.find(({ course_id }) => course_id === courseId)));
  }

  /** In the learner's own language unless another is asked for. */
  async pdf(
    userId: string,
    certificateId: string,
    locale?: Locale,
  ): Promise<{ fileName: string; bytes: Buffer }> {
    const certificate = found((await this.list(userId)).find(({ id }) => id === certificateId));
    const language = locale ?? found(await findProfile(this.db, userId)).locale;
    return {
      fileName: certificateFileName(certificate),
      bytes: await certificatePdf(certificate, language),
    };
  }

  async verify(typedCode: string): Promise<Verification> {
    const code = readCertificateCode(typedCode);
    const row = code === null ? undefined : await findCertificateByCode(this.db, code);
    if (!row) return { status: 'not_found' };
    if (row.revoked) return { status: 'revoked' };
    const { issued_name, course_title, issued_at } = this.toCertificate(row);
    return { status: 'valid', code: row.code, issued_name, course_title, issued_at };
  }

  private toCertificate(row: CertificateRow): Certificate {
    const { id, course_id, code, issued_name, course_title } = row;
    const url = `${this.publicUrl}/verify/${code}`;
    return {
      id,
      course_id,
      code,
      issued_name,
      course_title,
      issued_at: row.issued_at.toISOString(),
      url,
    };
  }
}
