import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { QueryState } from '@/components/ui/QueryState';
import { useSpaceUsed } from '@/src/offline/space';
import { DownloadedCourses } from './components/DownloadedCourses';
import { FreeSpace } from './components/FreeSpace';
import { SpaceSummary } from './components/SpaceSummary';

function StorageBody(): ReactNode {
  const query = useSpaceUsed();
  if (!query.data) return <QueryState query={query} />;
  return (
    <>
      <SpaceSummary space={query.data} />
      <DownloadedCourses courseIds={query.data.keptCourseIds} />
      <FreeSpace />
    </>
  );
}

export function StorageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('storage.title')} width="text" />
      <ScrollArea width="text">
        <StorageBody />
      </ScrollArea>
    </Screen>
  );
}
