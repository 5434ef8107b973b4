import type { Course } from '@datacairn/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { useFormat } from '@/src/i18n/use-format';
import { cancelDownload, downloadCourse } from '@/src/offline/course-download';
import { useCourseSpace } from '@/src/offline/space';
import { useOnline } from '@/src/stores/connection.store';
import { useDownloadsStore } from '@/src/stores/downloads.store';
import { RunningDownload } from './components/RunningDownload';

export function DownloadCourse({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useErrorMessage();
  const online = useOnline();
  const download = useDownloadsStore((downloads) => downloads[course.id]);
  const { data: space } = useCourseSpace(course);

  if (download?.state === 'running') {
    return (
      <RunningDownload
        progress={download.progress}
        onCancel={() => void cancelDownload(course.id)}
      />
    );
  }

  if (space?.downloaded && !download) {
    return (
      <Card className="flex-row items-center">
        <IconDisc icon="check" />
        <View className="flex-1">
          <Text typeface="heavy">{t('download.done')}</Text>
          <Text variant="small" className="text-ink-muted">
            {t('download.doneNote')}
          </Text>
        </View>
      </Card>
    );
  }

  const invitation = space?.missingBytes
    ? t('download.invite', { size: format.megabytes(space.missingBytes) })
    : t('download.inviteNoSize');

  return (
    <Card>
      {download ? (
        <Notice tone="warning" title={t('download.failed')} message={describe(download.error)} />
      ) : (
        <Text variant="small" className="text-ink-muted">
          {online ? invitation : t('download.needsConnection')}
        </Text>
      )}
      <Button
        variant="secondary"
        size="small"
        icon="download"
        label={download ? t('common.retry') : t('download.start')}
        disabled={!online && !download}
        onPress={() => void downloadCourse(course)}
      />
    </Card>
  );
}
