import { createContext, use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { Restyled } from './blocks';

const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 32;
const WRAP_AT_CHARACTERS = 20;

const ColumnWidths = createContext<number[]>([]);

function textOf(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(textOf).join('') : node.content;
}

/** Long cells wrap, but never inside a word. */
function widthFor(text: string): number {
  const longestWord = Math.max(...text.split(' ').map((word) => word.length));
  return (
    Math.max(longestWord, Math.min(text.length, WRAP_AT_CHARACTERS)) * CHARACTER_WIDTH +
    CELL_PADDING
  );
}

function measureColumns(table: ASTNode): number[] {
  const widths: number[] = [];
  for (const cell of table.children
    .flatMap((section) => section.children)
    .flatMap((row) => row.children)) {
    widths[cell.index] = Math.max(widths[cell.index] ?? 0, widthFor(textOf(cell)));
  }
  return widths;
}

export function Table({ node, children }: { node: ASTNode; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      className="rounded-panel border border-line bg-card"
      contentContainerClassName="grow"
    >
      <View role="table" className="grow">
        <ColumnWidths value={measureColumns(node)}>{children}</ColumnWidths>
      </View>
    </ScrollView>
  );
}

interface TableCellProps {
  column: number;
  isHeader?: boolean;
  children: ReactNode;
}

export function TableCell({ column, isHeader = false, children }: TableCellProps): ReactNode {
  const width = use(ColumnWidths)[column];
  return (
    <View
      role={isHeader ? 'columnheader' : 'cell'}
      className={isHeader ? 'bg-sunken px-3 py-2' : 'border-t border-line px-3 py-2'}
      style={{ width, flexGrow: width }}
    >
      <Restyled variant="small" typeface={isHeader ? 'bold' : 'regular'}>
        {children}
      </Restyled>
    </View>
  );
}
