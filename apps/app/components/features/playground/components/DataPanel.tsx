import type { CatalogueDataset } from '@datacairn/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SchemaPanel } from '@/components/workbench/SchemaPanel';
import { useIsWide } from '@/src/hooks/use-breakpoint';

import type { DeskState } from '../hooks/use-desk';
import { DatasetDialog } from './DatasetDialog';

interface DataPanelProps {
  desk: DeskState;
  dataset: CatalogueDataset;
  datasets: CatalogueDataset[];
  onInsert: (name: string) => void;
}

/** The choice of dataset and its tables, which a phone keeps folded away. */
export function DataPanel({ desk, dataset, datasets, onInsert }: DataPanelProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const wanted = datasets.find(({ id }) => id === desk.work.datasetId);

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="secondary"
          icon="database"
          className="grow"
          label={t('playground.dataset.current', { name: dataset.name })}
          onPress={() => setIsChoosing(true)}
        />
        {!isWide && (
          <Button
            size="small"
            variant="secondary"
            aria-expanded={isUnfolded}
            trailingIcon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            label={t('lab.pane.tables')}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
      </View>
      {wanted?.locked && (
        <Notice
          tone="warning"
          icon="lock"
          message={t('playground.dataset.lockedNow', { name: wanted.name })}
        />
      )}
      {(isWide || isUnfolded) && <SchemaPanel dataset={dataset} onInsert={onInsert} />}
      {isChoosing && (
        <DatasetDialog
          datasets={datasets}
          chosenId={dataset.id}
          onChoose={(datasetId) => desk.edit({ datasetId })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
