import type { Rule } from './rule';

/** `a > 1 & b < 2`: Python applies the & first. */
const BARE_COMPARISON = /(?:[<>]|[=!]=)[^()\n]*[&|]|[&|][^()\n]*(?:[<>]|[=!]=)/;

/** The first rule that fits is used. Each is anchored, since a traceback also quotes the code. */
export const PYTHON_RULES: readonly Rule[] = [
  { topic: 'input', pattern: /^OSError: input\(\)/m },
  {
    topic: 'noPlots',
    pattern: /^(?:Import|ModuleNotFound)Error: .*(?:matplotlib|seaborn|plotly)/m,
  },
  {
    topic: 'missingLibrary',
    pattern: /^ModuleNotFoundError: (?:No module named '|import of )(\w+)/m,
  },
  { topic: 'missingLibrary', pattern: /^ImportError: [^]*?Missing optional dependency '(.+?)'/m },
  { topic: 'noFiles', pattern: /^FileNotFoundError|^urllib\.error\.URLError/m },
  { topic: 'exit', pattern: /^SystemExit/m },
  { topic: 'recursion', pattern: /^RecursionError/m },
  { topic: 'singleBrackets', pattern: /^KeyError: \('.*', '.*'\)$/m },
  { topic: 'keyError', pattern: /^KeyError: ['"]Columns? not found: '?(.+?)['"]/m },
  { topic: 'keyError', pattern: /^KeyError: "[^']*\['(.+?)'/m },
  { topic: 'keyError', pattern: /^KeyError: ['"]?(.+?)['"]?$/m },
  { topic: 'nameError', pattern: /^NameError: name '(.+?)'/m },
  {
    topic: 'unknownAttribute',
    pattern: /^AttributeError: 'DataFrame(?:GroupBy)?' object has no attribute '(.+?)'/m,
  },
  { topic: 'indentation', pattern: /^(?:Indentation|Tab)Error/m },
  {
    topic: 'seriesBrackets',
    pattern: /^ValueError: The truth value of a Series/m,
    when: (code) => BARE_COMPARISON.test(code),
  },
  { topic: 'seriesBrackets', pattern: /^TypeError: .*(?:'r?(?:and|or)_'|type\(s\) for [&|]:)/m },
  { topic: 'seriesTruth', pattern: /^ValueError: The truth value of an? (?:Series|array)/m },
  { topic: 'unclosed', pattern: /^SyntaxError: '(.)' was never closed/m },
  { topic: 'assignmentAsTest', pattern: /^SyntaxError: .*you meant ['"]==/m },
  { topic: 'pythonSyntax', pattern: /^SyntaxError/m },
];
