import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { removeAllDownloads } from '@/src/offline/free-space';
import { useOnline } from '@/src/stores/connection.store';
import { useRemoval } from '../hooks/use-removal';

export function FreeSpace(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const removal = useRemoval(removeAllDownloads);
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);

  return (
    <>
      <Button
        variant="danger"
        icon="trash-2"
        label={t('storage.free')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog title={t('storage.free')} onClose={close}>
          <Text className="text-ink-muted">{t('storage.freeNote')}</Text>
          {!online && <Notice tone="warning" message={t('storage.freeOffline')} />}
          <Button
            variant="danger"
            label={t('storage.freeConfirm')}
            busy={removal.isPending}
            onPress={() => removal.mutate(undefined, { onSettled: close })}
          />
          <Button variant="ghost" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
