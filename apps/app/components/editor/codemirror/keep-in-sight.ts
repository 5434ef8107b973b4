import { ViewPlugin, type EditorView } from '@codemirror/view';

import { errorLine } from './error-line';

/** Longer code opens at its end, since the start only repeats earlier steps. */
const SHORT_CODE_LINES = 24;
const MARGIN = 22;

/** Scrolls the editor alone, where `scrollIntoView` would move the page too. */
function revealWorkLine(view: EditorView): void {
  const error = view.state.field(errorLine).iter();
  const position = error.value ? error.from : view.state.selection.main.head;
  const scroller = view.scrollDOM;
  view.requestMeasure({
    read: () => {
      const { top, bottom } = view.lineBlockAt(position);
      const lowest = bottom + view.documentPadding.top + MARGIN - scroller.clientHeight;
      return Math.min(top, Math.max(lowest, scroller.scrollTop));
    },
    write: (scrollTop) => scroller.scrollTo({ top: scrollTop }),
  });
}

/** Keeps the faulty line, or else the cursor's, in sight when the editor changes size. */
export const keepInSight = ViewPlugin.define((view) => {
  let hasWorkLine = view.state.doc.lines > SHORT_CODE_LINES;
  const resizes = new ResizeObserver(() => hasWorkLine && revealWorkLine(view));
  resizes.observe(view.scrollDOM);
  return {
    update: ({ state }) => {
      hasWorkLine ||= view.hasFocus || state.field(errorLine).size > 0;
    },
    destroy: () => resizes.disconnect(),
  };
});
