import { certificateListSchema, type Certificate, type CertificateList } from '@datacairn/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { certificateService } from '@/src/services/certificate.service';

import { cachedQuery } from './cached-query';
import { queryClient } from './client';

const certificatesQuery = cachedQuery({
  key: ['certificates'],
  schema: certificateListSchema,
  fetch: certificateService.list,
});

export function useCertificates(): UseQueryResult<Certificate[]> {
  return useQuery({ ...certificatesQuery, select: (list) => list.certificates });
}

export function useCourseCertificate(courseId: string): Certificate | undefined {
  return useCertificates().data?.find((certificate) => certificate.course_id === courseId);
}

/** Lists a certificate that came with an exam's result, ahead of the next read. */
export function noteCertificate(certificate: Certificate): void {
  const { queryKey } = certificatesQuery;
  const known = queryClient.getQueryData<CertificateList>(queryKey)?.certificates ?? [];
  if (known.some(({ id }) => id === certificate.id)) return;
  queryClient.setQueryData(queryKey, { certificates: [certificate, ...known] });
  void queryClient.invalidateQueries({ queryKey });
}

export function useCertifiedCourseIds(): string[] {
  return useCertificates().data?.map((certificate) => certificate.course_id) ?? [];
}
