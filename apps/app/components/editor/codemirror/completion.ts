import {
  completeFromList,
  ifNotIn,
  type Completion,
  type CompletionContext,
  type CompletionSource,
} from '@codemirror/autocomplete';
import { syntaxTree } from '@codemirror/language';

import { FRAME_MEMBERS, PANDAS_FUNCTIONS } from './vocabulary';

export interface TableOutline {
  name: string;
  columns: { name: string; type: string }[];
}

export type GetTables = () => TableOutline[];

function tableOptions(tables: TableOutline[]): Completion[] {
  return tables.map(({ name }) => ({ label: name, boost: 1 }));
}

/** The columns of the tables that the code names, or of all tables until it names one. */
function columnOptions(tables: TableOutline[], { state }: CompletionContext): Completion[] {
  const written = new Set(state.doc.toString().toLowerCase().match(/\w+/g));
  const named = tables.filter(({ name }) => written.has(name));
  const columns = (named.length > 0 ? named : tables).flatMap((table) => table.columns);
  const types = new Map(columns.map(({ name, type }) => [name, type]));
  return [...types].map(([label, detail]) => ({ label, detail, boost: 1 }));
}

/** Bare column names. Tables, and columns after `alias.`, come from the SQL package itself. */
export function sqlColumnCompletion(getTables: GetTables): CompletionSource {
  return ifNotIn(['String', 'LineComment', 'BlockComment'], (context) =>
    context.matchBefore(/(\.|\b(from|join|as)\s+)\w*/i)
      ? null
      : completeFromList(columnOptions(getTables(), context))(context),
  );
}

export function pythonCompletion(getTables: GetTables): CompletionSource {
  return ifNotIn(['Comment', 'Number'], (context) => {
    const from = context.matchBefore(/\w*/)?.from ?? context.pos;
    const offer = (options: Completion[]): ReturnType<CompletionSource> => ({
      from,
      options,
      validFor: /^\w*$/,
    });
    const columns = columnOptions(getTables(), context);

    const node = syntaxTree(context.state).resolveInner(context.pos, -1);
    if (node.name === 'String') return from === node.from + 1 ? offer(columns) : null;
    if (context.matchBefore(/\bpd\.\w*/))
      return offer(PANDAS_FUNCTIONS.map((label) => ({ label })));
    if (context.matchBefore(/\.\w*/)) {
      return offer([...FRAME_MEMBERS.map((label) => ({ label, boost: 2 })), ...columns]);
    }
    return completeFromList(tableOptions(getTables()))(context);
  });
}
