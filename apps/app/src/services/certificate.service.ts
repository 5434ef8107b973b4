import { certificateListSchema, type CertificateList } from '@datacairn/core/api';
import type { Locale } from '@datacairn/core/locale';

import type { Bytes } from '@/src/storage/types';

import { download, request } from './http';

export const certificateService = {
  list: (): Promise<CertificateList> => request({ url: '/certificates' }, certificateListSchema),
  getPdf: (id: string, locale: Locale): Promise<Bytes> =>
    download(`/api/certificates/${id}/pdf?locale=${locale}`),
};
