import { certificateFileName } from '@datacairn/core/certificate';

import { certificateService } from '@/src/services/certificate.service';

import type { Handover } from './types';

export const handover: Handover = {
  // In a browser expo-print only opens a dialog, so the server draws the file.
  async savePdf(certificate, _layout, locale) {
    const pdf = await certificateService.getPdf(certificate.id, locale);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([pdf], { type: 'application/pdf' }));
    link.download = certificateFileName(certificate);
    link.click();
  },
  async shareLink(url) {
    if (!('share' in navigator)) return false;
    return navigator.share({ url }).then(
      () => true,
      (error: unknown) => error instanceof DOMException && error.name === 'AbortError',
    );
  },
};
