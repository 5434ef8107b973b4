import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

import type { History, Work } from '../desk';
import { WorkRow } from './WorkRow';

interface HistoryListProps {
  history: History;
  onOpen: (work: Work) => void;
}

export function HistoryList({ history, onOpen }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  if (history.length === 0) {
    return <EmptyState icon="clock" message={t('playground.noHistory')} className="py-4" />;
  }
  return (
    <View className="gap-2">
      {history.map(({ at, ...work }) => (
        <WorkRow key={work.language + work.code} work={work} at={at} onOpen={onOpen} />
      ))}
    </View>
  );
}
