import { directionOf } from '@datacairn/core/locale';
import { createContext, use, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { textScale } from '@/components/results/grid/text-scale';
import { EdgeShade } from '@/components/ui/EdgeShade';
import { classes } from '@/src/lib/classes';

import { Restyled } from './blocks';
import { ProseContext } from './prose';

const CHARACTER_WIDTH = 8.2;
/** Greek and Cyrillic letters are this much wider. */
const WIDE_LETTER_EXTRA = 1.2;
const CELL_PADDING = 26;
const WRAP_AT_CHARACTERS = 40;
const LEAST_GROWTH = 4;

interface ColumnSize {
  width: number;
  flexGrow: number;
}

const ColumnSizes = createContext<ColumnSize[]>([]);

function textOf(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(textOf).join('') : node.content;
}

function wordWidth(word: string): number {
  const wideLetters = word.match(/[\u0370-\u052F]/g)?.length ?? 0;
  return word.length * CHARACTER_WIDTH + wideLetters * WIDE_LETTER_EXTRA;
}

/** As narrow as its longest word, so that a phone shows every column; long cells get the rest. */
function sizeFor(cells: string[]): ColumnSize {
  const word = Math.max(...cells.flatMap((cell) => cell.split(' ')).map(wordWidth));
  const line = Math.min(Math.max(...cells.map(({ length }) => length)), WRAP_AT_CHARACTERS);
  return {
    width: (word + CELL_PADDING) * textScale(),
    flexGrow: Math.max(line - word / CHARACTER_WIDTH, 0) + LEAST_GROWTH,
  };
}

function measureColumns(table: ASTNode): ColumnSize[] {
  const columns: string[][] = [];
  const rows = table.children.flatMap((section) => section.children);
  for (const cell of rows.flatMap((row) => row.children))
    (columns[cell.index] ??= []).push(textOf(cell));
  return columns.map(sizeFor);
}

export function Table({ node, children }: { node: ASTNode; children: ReactNode }): ReactNode {
  const { language } = use(ProseContext);
  const [room, setRoom] = useState(Infinity);
  const [isScrolled, setIsScrolled] = useState(false);
  const sizes = measureColumns(node);
  const overflows = sizes.reduce((sum, { width }) => sum + width, 0) > room;
  return (
    <View className="overflow-hidden rounded-panel border border-line bg-card">
      <ScrollView
        horizontal
        tabIndex={overflows ? 0 : undefined}
        className="web:!-outline-offset-2"
        contentContainerClassName="grow"
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onScroll={() => setIsScrolled(true)}
      >
        <View role="table" className="grow">
          <ColumnSizes value={sizes}>{children}</ColumnSizes>
        </View>
      </ScrollView>
      {overflows && !isScrolled && <EdgeShade isMirrored={directionOf(language) === 'rtl'} />}
    </View>
  );
}

interface TableCellProps {
  column: number;
  isHeader?: boolean;
  children: ReactNode;
}

export function TableCell({ column, isHeader = false, children }: TableCellProps): ReactNode {
  return (
    <View
      role={isHeader ? 'columnheader' : 'cell'}
      className={classes('py-2 pe-2 ps-3', isHeader ? 'bg-sunken' : 'border-t border-line')}
      style={use(ColumnSizes)[column]}
    >
      <Restyled variant="small" typeface={isHeader ? 'bold' : 'regular'}>
        {children}
      </Restyled>
    </View>
  );
}
