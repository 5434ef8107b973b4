import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/src/i18n/use-format';
import type { DownloadProgress } from '@/src/storage/verified-files';

interface RunningDownloadProps {
  progress: DownloadProgress | undefined;
  onCancel: () => void;
}

export function RunningDownload({ progress, onCancel }: RunningDownloadProps): ReactNode {
  const { t } = useTranslation();
  const { megabytes } = useFormat();
  return (
    <Card className="flex-row items-center">
      <View className="flex-1 gap-1">
        <Text typeface="heavy">{t('download.running')}</Text>
        <ProgressBar
          label={t('download.running')}
          percent={progress ? (100 * progress.loaded) / progress.total : 0}
        />
        {progress && (
          <Text variant="small" className="text-ink-muted">
            {t('download.amount', {
              loaded: megabytes(progress.loaded),
              total: megabytes(progress.total),
            })}
          </Text>
        )}
      </View>
      <IconButton icon="x" label={t('download.cancel')} onPress={onCancel} />
    </Card>
  );
}
