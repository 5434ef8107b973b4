import type { DatasetVersion } from '@datacairn/core/api';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoadingState } from '@/components/ui/LoadingState';
import { useDataset } from '@/src/queries/dataset';

import { SchemaTable } from './SchemaTable';

interface SchemaPanelProps {
  dataset: DatasetVersion;
  /** Tables that this text names come first, and the first of them is open. */
  featuredIn?: string;
  onInsert: (name: string) => void;
}

export const SchemaPanel = memo(function SchemaPanel({
  dataset,
  featuredIn = '',
  onInsert,
}: SchemaPanelProps): ReactNode {
  const { data, error } = useDataset(dataset);
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  // The engine needs the same download, and its notice explains a failure.
  if (!data) return error ? null : <LoadingState blocks={[48, 48, 48]} />;

  const words = new Set(featuredIn.match(/\w+/g));
  const featured = data.tables.filter(({ name }) => words.has(name));
  return (
    <View className="gap-px overflow-hidden rounded-panel border border-line bg-line">
      {[...new Set([...featured, ...data.tables])].map((table) => {
        const isOpen = toggled[table.name] ?? table === featured[0];
        return (
          <SchemaTable
            key={table.name}
            table={table}
            isOpen={isOpen}
            onToggle={() => setToggled({ ...toggled, [table.name]: !isOpen })}
            onInsert={onInsert}
          />
        );
      })}
    </View>
  );
});
