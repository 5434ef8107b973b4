import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';

const markAt = StateEffect.define<number | undefined>();
const mark = Decoration.line({ class: 'cm-errorLine' });

export const errorLine = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update: (marks, { effects, changes }) => {
    const effect = effects.find((candidate) => candidate.is(markAt));
    if (!effect) return marks.map(changes);
    return effect.value === undefined ? Decoration.none : Decoration.set(mark.range(effect.value));
  },
  provide: (field) => EditorView.decorations.from(field),
});

export function showErrorLine(view: EditorView, line: number | undefined): void {
  const { doc } = view.state;
  const start = line && line <= doc.lines ? doc.line(line).from : undefined;
  const scroll = start === undefined ? [] : [EditorView.scrollIntoView(start)];
  view.dispatch({ effects: [markAt.of(start), ...scroll] });
}
