import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { useCatalogue } from '@/src/queries/catalogue';

import { PlaygroundLayout } from './components/PlaygroundLayout';
import { useDesk } from './hooks/use-desk';

function NotReady({ isDeskLoaded }: { isDeskLoaded: boolean }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useCatalogue();
  if (data && isDeskLoaded) return <EmptyState icon="database" message={t('playground.noData')} />;
  if (!data && error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return <LoadingState />;
}

export function PlaygroundScreen(): ReactNode {
  const { t } = useTranslation();
  const desk = useDesk();
  const datasets = useCatalogue().data?.datasets ?? [];
  const unlocked = datasets.filter(({ locked }) => !locked);
  const dataset =
    unlocked.find(({ id }) => id === desk.work.datasetId) ??
    unlocked.find(({ is_free }) => is_free) ??
    unlocked[0];

  return (
    <Screen>
      {dataset && desk.isLoaded ? (
        <PlaygroundLayout desk={desk} dataset={dataset} datasets={datasets} />
      ) : (
        <ScrollArea>
          <Text variant="hero" heading={1}>
            {t('playground.title')}
          </Text>
          <NotReady isDeskLoaded={desk.isLoaded} />
        </ScrollArea>
      )}
    </Screen>
  );
}
