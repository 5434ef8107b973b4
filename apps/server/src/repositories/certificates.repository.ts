import type { LocalisedText } from '@datacairn/core/locale';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { certificates, courses } from '../db/schema';

export type CertificateRow = typeof certificates.$inferSelect & { course_title: LocalisedText };

function selectCertificates(db: Executor, where: SQL | undefined): Promise<CertificateRow[]> {
  return db
    .select({ ...getTableColumns(certificates), course_title: courses.title })
    .from(certificates)
    .innerJoin(courses, eq(courses.id, certificates.course_id))
    .where(where)
    .orderBy(desc(certificates.issued_at));
}

export function listCertificates(db: Executor, userId: string): Promise<CertificateRow[]> {
  return selectCertificates(db, eq(certificates.user_id, userId));
}

export async function findCertificateByCode(
  db: Executor,
  code: string,
): Promise<CertificateRow | undefined> {
  const [certificate] = await selectCertificates(db, eq(certificates.code, code));
  return certificate;
}

export async function insertCertificate(
  db: Executor,
  certificate: typeof certificates.$inferInsert,
): Promise<void> {
  await db.insert(certificates).values(certificate);
}

export async function nameUnnamedCertificates(
  db: Executor,
  userId: string,
  name: string,
): Promise<void> {
  await db
    .update(certificates)
    .set({ issued_name: name })
    .where(and(eq(certificates.user_id, userId), eq(certificates.issued_name, '')));
}
