import { clipText, formatCell, type Row } from '@datacairn/core/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { classes } from '@/src/lib/classes';

import { fractionChars, type GridColumn, type GridLayout, type GridMark } from './layout';

export interface OpenedCell {
  column: string;
  text: string;
}

export interface RowContext {
  layout: GridLayout;
  /** The columns to draw; the others are too far off screen. */
  columns: GridColumn[];
  /** How far the grid is scrolled sideways. The row numbers move along, to stay in sight. */
  scrollX: Animated.Value;
  mark?: GridMark;
  onOpen: (cell: OpenedCell) => void;
}

const MISSING = 'NULL';

function Highlight(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('results.marked')}
      className="absolute inset-0 rounded-md border-2 border-danger bg-danger-tint"
    />
  );
}

interface CellProps {
  column: GridColumn;
  text: string | null;
  context: RowContext;
  /** Absent in the header. */
  rowIndex?: number;
}

function GridCell({ column, text, context, rowIndex }: CellProps): ReactNode {
  const { layout, mark, onOpen } = context;
  const isHeader = rowIndex === undefined;
  const whole = text ?? MISSING;
  const shown = clipText(whole, column.chars).replace(/\r?\n/g, '↵');
  const toPoint = isHeader || text === null ? 0 : column.fractionChars - fractionChars(shown);
  const content = (
    <Text
      selectable={shown === whole}
      variant="code"
      typeface={isHeader ? 'monoBold' : 'mono'}
      numberOfLines={1}
      className={classes(
        'web:!whitespace-pre',
        column.isNumeric && 'text-right',
        text === null && 'italic text-ink-muted',
      )}
      style={{ marginEnd: Math.max(0, toPoint) * layout.charWidth }}
    >
      {shown}
    </Text>
  );
  return (
    <View
      role={isHeader ? 'columnheader' : 'cell'}
      className="justify-center"
      style={{ width: column.width, paddingHorizontal: layout.cellPadding }}
    >
      {mark?.columnIndex === column.index && mark.rowIndex === rowIndex && <Highlight />}
      {shown === whole ? (
        content
      ) : (
        <Pressable
          role="button"
          hitSlop={4}
          className="flex-1 justify-center active:opacity-60"
          onPress={() => onOpen({ column: column.name, text: whole })}
        >
          {content}
        </Pressable>
      )}
    </View>
  );
}

interface GridRowProps {
  row: Row;
  context: RowContext;
  /** Absent for the header. */
  rowIndex?: number;
  label?: string;
}

export const GridRow = memo(function GridRow({
  row,
  context,
  rowIndex,
  label,
}: GridRowProps): ReactNode {
  const { layout, columns, scrollX } = context;
  const isHeader = rowIndex === undefined;
  const ground = isHeader ? 'bg-sunken' : 'bg-card';
  return (
    <View
      role="row"
      className={classes('flex-row', ground, !isHeader && 'border-t border-line')}
      style={{ height: layout.rowHeight }}
    >
      <Animated.View
        role={isHeader ? 'columnheader' : 'rowheader'}
        style={{
          zIndex: 1,
          width: layout.gutter,
          marginEnd: (columns[0]?.left ?? 0) - layout.gutter,
          transform: [{ translateX: scrollX }],
        }}
      >
        <View className={classes('flex-1 items-center justify-center', ground)}>
          <Text variant="caption" typeface="mono" dir="ltr" className="text-ink-muted">
            {layout.heading(isHeader ? '#' : String(rowIndex + 1), label)}
          </Text>
        </View>
      </Animated.View>
      {columns.map((column) => (
        <GridCell
          key={column.index}
          column={column}
          text={formatCell(row[column.index] ?? null)}
          context={context}
          rowIndex={rowIndex}
        />
      ))}
    </View>
  );
});
