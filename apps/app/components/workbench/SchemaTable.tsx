import type { Cell, ResultTable } from '@datacairn/core/check';
import type { DatasetTable } from '@datacairn/core/content';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chips } from '@/components/results/Chips';
import { ResultGrid } from '@/components/results/grid/ResultGrid';
import { Icon } from '@/components/ui/Icon';
import { LeftToRight } from '@/components/ui/LeftToRight';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/src/i18n/use-format';

const NUMBER_TYPE = /INT(EGER)?$|^(DECIMAL|DOUBLE|FLOAT)/i;
const VIEWS = ['columns', 'preview'] as const;
const ROW = 'min-h-11 flex-row items-center gap-2 px-4 web:-outline-offset-2 web:hover:bg-sunken';

function previewOf({ columns, preview }: DatasetTable): ResultTable {
  const isNumber = columns.map(({ type }) => NUMBER_TYPE.test(type));
  return {
    columns: columns.map(({ name }) => name),
    rows: preview.map((row) =>
      row.map((text, column): Cell => (text !== null && isNumber[column] ? { num: text } : text)),
    ),
  };
}

interface TableProps {
  table: DatasetTable;
  onInsert: (name: string) => void;
}

function ColumnList({ table, onInsert }: TableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <LeftToRight className="pb-2">
      {table.columns.map(({ name, type, description }) => (
        <Touchable
          key={name}
          aria-label={`${t('workbench.insert', { name })}, ${type}, ${description}`}
          onPress={() => onInsert(name)}
          className={ROW}
        >
          <View className="flex-1 py-1.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
              <Text variant="code" className="shrink text-brand">
                {name}
              </Text>
              <Text variant="caption" typeface="mono" language="en" className="text-ink-muted">
                {type}
              </Text>
            </View>
            <Text variant="caption" typeface="regular" language="en" className="text-ink-muted">
              {description}
            </Text>
          </View>
        </Touchable>
      ))}
    </LeftToRight>
  );
}

function TableDetails({ table, onInsert }: TableProps): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('columns');
  const preview = useMemo(() => previewOf(table), [table]);
  return (
    <>
      <Text variant="small" language="en" className="px-4 text-ink-muted">
        {table.description}
      </Text>
      <View className="flex-row items-center justify-between pe-1 ps-3">
        <Chips
          label={t('results.showAs')}
          options={VIEWS.map((value) => ({ value, label: t(`workbench.tableView.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <Touchable
          aria-label={t('workbench.insert', { name: table.name })}
          onPress={() => onInsert(table.name)}
          className="h-[44px] w-[44px] items-center justify-center rounded-full web:-outline-offset-2 web:hover:bg-sunken"
        >
          <Icon name="plus" size={18} colour="brand" />
        </Touchable>
      </View>
      {view === 'columns' ? (
        <ColumnList table={table} onInsert={onInsert} />
      ) : (
        <ResultGrid table={preview} maxHeight={400} />
      )}
    </>
  );
}

export function SchemaTable({
  isOpen,
  onToggle,
  ...props
}: TableProps & { isOpen: boolean; onToggle: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, row_count: count } = props.table;
  const total = useFormat().number(count);
  return (
    <View className="bg-card">
      <Touchable aria-expanded={isOpen} onPress={onToggle} className={`${ROW} py-3`}>
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="code" typeface="monoBold" className="shrink">
            {name}
          </Text>
          <Text variant="caption" typeface="regular" className="text-ink-muted">
            {t('results.rows', { count, total })}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour="ink-muted" />
      </Touchable>
      {isOpen && <TableDetails {...props} />}
    </View>
  );
}
