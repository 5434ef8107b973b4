import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import type { Work } from './desk';
import { useDesk } from './hooks/use-desk';

interface OpenInPlaygroundProps extends Pick<Work, 'language' | 'code' | 'chart'> {
  dataset: { id: string };
}

export function OpenInPlayground({ dataset, ...work }: OpenInPlaygroundProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const desk = useDesk();
  return (
    <Button
      size="small"
      variant="ghost"
      icon="terminal"
      className="self-start"
      label={t('playground.open')}
      busy={!desk.isLoaded}
      onPress={() => {
        desk.open({ ...work, datasetId: dataset.id });
        navigation.navigate('Tabs', { screen: 'Playground' });
      }}
    />
  );
}
