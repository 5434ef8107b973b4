import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SchemaPanel } from '@/components/workbench/SchemaPanel';
import { useIsWide } from '@/src/hooks/use-breakpoint';

import type { LabSession } from '../hooks/use-lab';

export function LabTables({ session }: { session: LabSession }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View className="gap-2">
      {isWide && (
        <Text variant="eyebrow" heading={2} className="text-ink-muted">
          {t('lab.pane.tables')}
        </Text>
      )}
      <Text variant="small" className="text-ink-muted">
        {t('workbench.insertHint')}
      </Text>
      <SchemaPanel
        dataset={session.dataset}
        featuredIn={session.lab.solution}
        onInsert={session.insert}
      />
    </View>
  );
}
