import type { ProfileEntry } from '@datacairn/core/certificate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';

import { Fact } from './Fact';

/** LinkedIn no longer promises to fill in its form, so each field stands here ready to copy. */
export function ProfileEntryDialog({
  entry,
  onClose,
}: {
  entry: ProfileEntry;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('certificateScreen.entry.title')} onClose={onClose}>
      <Text className="text-ink-muted">{t('certificateScreen.entry.message')}</Text>
      <Fact canCopy label={t('certificateScreen.entry.name')} value={entry.name} />
      <Fact
        canCopy
        label={t('certificateScreen.entry.organisation')}
        value={entry.organizationName}
      />
      <Fact
        label={t('certificateScreen.entry.date')}
        value={`${entry.issueMonth}/${entry.issueYear}`}
      />
      <Fact canCopy isLiteral label={t('certificateScreen.entry.id')} value={entry.certId} />
      <Fact canCopy isLiteral label={t('certificateScreen.entry.url')} value={entry.certUrl} />
    </Dialog>
  );
}
