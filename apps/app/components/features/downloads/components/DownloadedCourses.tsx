import { localise } from '@datacairn/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ContentText } from '@/components/ui/ContentText';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/src/i18n/use-locale';
import { removeDownload } from '@/src/offline/free-space';
import { useCatalogue } from '@/src/queries/catalogue';
import { useRemoval } from '../hooks/use-removal';

export function DownloadedCourses({ courseIds }: { courseIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const removal = useRemoval(removeDownload);
  const courses = useCatalogue().data?.courses.filter(({ id }) => courseIds.includes(id)) ?? [];

  return (
    <View className="gap-3">
      <Text variant="card" heading={2}>
        {t('storage.courses')}
      </Text>
      <Card>
        {courses.length === 0 && <Text className="text-ink-muted">{t('storage.noCourses')}</Text>}
        {courses.map(({ id, title }) => (
          <View key={id} className="flex-row items-center gap-3">
            <IconDisc icon="book-open" />
            <ContentText text={title} typeface="bold" className="flex-1" />
            <IconButton
              icon="trash-2"
              colour="danger"
              label={t('storage.remove', { course: localise(title, locale) })}
              onPress={() => removal.mutate(id)}
            />
          </View>
        ))}
      </Card>
    </View>
  );
}
