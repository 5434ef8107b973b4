import { clipText, LAB_LIMITS, type ResultTable } from '@datacairn/core/check';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { range } from 'd3-array';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { EdgeShade } from '@/components/ui/EdgeShade';
import { LeftToRight } from '@/components/ui/LeftToRight';

import { PlainText } from '../PlainText';
import { GridRow, type OpenedCell, type RowContext } from './GridRow';
import { columnsNear, layOutGrid, type GridMark } from './layout';
import { textScale } from './text-scale';

interface ResultGridProps {
  table: ResultTable;
  mark?: GridMark;
  maxHeight: number;
  /** With this, rows are drawn at once instead of after measuring. */
  likelyWidth?: number;
}

/** FlashList would lay the page out anew after every two rows. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };
/** Most results are never scrolled, and rows out of sight would take longer than those in it. */
const DRAW_DISTANCE = { atRest: 0, scrolling: 500 };

/** The first rows, the last of them giving way to a marked row that lies beyond. */
function rowsToShow(rowCount: number, marked = 0): number[] {
  const first = range(Math.min(rowCount, LAB_LIMITS.gridRows));
  return marked < LAB_LIMITS.gridRows ? first : [...first.slice(0, -1), marked];
}

export function ResultGrid({
  table,
  mark,
  maxHeight,
  likelyWidth = 0,
}: ResultGridProps): ReactNode {
  const { t } = useTranslation();
  const sideways = useRef<ScrollView>(null);
  const list = useRef<FlashListRef<number>>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [viewport, setViewport] = useState(likelyWidth);
  const [page, setPage] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const [isDrawn, setIsDrawn] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);
  const [opened, setOpened] = useState<OpenedCell>();

  const shown = useMemo(() => rowsToShow(table.rows.length, mark?.rowIndex), [table, mark]);
  const layout = useMemo(() => {
    const rows = shown.map((rowIndex) => table.rows[rowIndex] ?? []);
    const labels = shown.map((rowIndex) => table.labels?.[rowIndex] ?? '');
    return layOutGrid({ columns: table.columns, rows, labels }, viewport, textScale());
  }, [table, shown, viewport]);
  const context = useMemo<RowContext>(
    () => ({
      layout,
      columns: columnsNear(layout, page, viewport),
      scrollX,
      mark,
      onOpen: setOpened,
    }),
    [layout, page, viewport, scrollX, mark],
  );
  const height = Math.min(maxHeight, (shown.length + 1) * layout.rowHeight);

  useEffect(() => {
    const column = mark && layout.columns[mark.columnIndex];
    if (!column) return;
    sideways.current?.scrollTo({ x: column.left - (viewport - column.width) / 2, animated: false });
    if (mark.rowIndex === undefined || !isDrawn) return;
    const index = shown.indexOf(mark.rowIndex);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [mark, layout, shown, viewport, isDrawn]);

  return (
    <>
      <LeftToRight
        style={{ minHeight: height }}
        onLayout={({ nativeEvent }) => setViewport(Math.floor(nativeEvent.layout.width))}
      >
        {viewport > 0 && (
          <ScrollView
            ref={sideways}
            horizontal
            tabIndex={layout.width > viewport ? 0 : undefined}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent: { contentOffset } }) => {
              scrollX.setValue(Math.max(0, contentOffset.x));
              setPage(Math.round(contentOffset.x / viewport));
              setIsAtEnd(Math.ceil(contentOffset.x) + viewport >= layout.width - 1);
            }}
          >
            <View
              role="table"
              aria-label={t('results.grid')}
              style={{ width: layout.width, height }}
            >
              <GridRow row={table.columns} context={context} />
              <FlashList
                ref={list}
                role="rowgroup"
                tabIndex={height === maxHeight ? 0 : undefined}
                nestedScrollEnabled
                data={shown}
                overrideProps={FIRST_DRAW}
                drawDistance={hasScrolled ? DRAW_DISTANCE.scrolling : DRAW_DISTANCE.atRest}
                onScroll={() => setHasScrolled(true)}
                onLoad={mark && (() => setIsDrawn(true))}
                renderItem={({ item }) => (
                  <GridRow
                    row={table.rows[item] ?? []}
                    rowIndex={item}
                    label={table.labels?.[item]}
                    context={context}
                  />
                )}
              />
            </View>
          </ScrollView>
        )}
        {viewport > 0 && layout.width > viewport + 1 && !isAtEnd && <EdgeShade />}
      </LeftToRight>
      {opened && (
        <Dialog title={clipText(opened.column, 40)} onClose={() => setOpened(undefined)}>
          <PlainText text={clipText(opened.text, LAB_LIMITS.maxOutputChars)} maxHeight={420} />
        </Dialog>
      )}
    </>
  );
}
