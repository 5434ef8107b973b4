import type { CatalogueDataset } from '@datacairn/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Dialog } from '@/components/ui/Dialog';
import { Option } from '@/components/ui/Option';
import { Text } from '@/components/ui/Text';

interface DatasetDialogProps {
  datasets: CatalogueDataset[];
  chosenId: string;
  onChoose: (id: string) => void;
  onClose: () => void;
}

export function DatasetDialog({
  datasets,
  chosenId,
  onChoose,
  onClose,
}: DatasetDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('playground.dataset.title');
  const freeFirst = [...datasets].sort((a, b) => Number(b.is_free) - Number(a.is_free));

  function choose({ id, locked }: CatalogueDataset): void {
    onClose();
    if (locked) navigation.navigate('Paywall');
    else onChoose(id);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className="gap-2">
        {freeFirst.map((dataset) => (
          <Option
            key={dataset.id}
            selected={dataset.id === chosenId}
            onPress={() => choose(dataset)}
          >
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Text variant="code" typeface="monoBold">
                {dataset.name}
              </Text>
              {dataset.locked && (
                <Badge tone="neutral" icon="lock" label={t('playground.dataset.pro')} />
              )}
            </View>
            <Text variant="small" language="en" className="text-ink-muted">
              {dataset.description}
            </Text>
          </Option>
        ))}
      </View>
    </Dialog>
  );
}
