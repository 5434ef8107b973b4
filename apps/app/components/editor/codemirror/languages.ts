import { localCompletionSource, pythonLanguage } from '@codemirror/lang-python';
import { keywordCompletionSource, schemaCompletionSource, SQLDialect } from '@codemirror/lang-sql';
import type { CompletionSource } from '@codemirror/autocomplete';
import { indentUnit, type Language } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import type { LabLanguage } from '@datacairn/core/check';

import { pythonCompletion, sqlColumnCompletion, type GetTables } from './completion';
import { SQL_FUNCTIONS, SQL_KEYWORDS, SQL_TYPES } from './vocabulary';

const duckDb = SQLDialect.define({
  keywords: SQL_KEYWORDS.join(' '),
  types: SQL_TYPES.join(' '),
  builtin: SQL_FUNCTIONS.join(' '),
});

function sqlTableCompletion(getTables: GetTables): CompletionSource {
  return (context) => {
    const schema = Object.fromEntries(
      getTables().map((table) => [table.name, table.columns.map(({ name }) => name)]),
    );
    return schemaCompletionSource({ dialect: duckDb, schema })(context);
  };
}

function support(language: Language, indent: number, sources: CompletionSource[]): Extension {
  return [
    language,
    indentUnit.of(' '.repeat(indent)),
    sources.map((autocomplete) => language.data.of({ autocomplete })),
  ];
}

export function languageSupport(language: LabLanguage, getTables: GetTables): Extension {
  return language === 'python'
    ? support(pythonLanguage, 4, [pythonCompletion(getTables), localCompletionSource])
    : support(duckDb.language, 2, [
        sqlColumnCompletion(getTables),
        sqlTableCompletion(getTables),
        keywordCompletionSource(duckDb, true),
      ]);
}
