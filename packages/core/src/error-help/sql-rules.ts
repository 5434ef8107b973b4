import type { Rule } from './rule';

const UNKNOWN_COLUMN = /Referenced column "?(.+?)"? (?:was )?not found/;
const BEFORE_A_VALUE = /(?:[=<>]|\|\||\b(?:I?LIKE|THEN|ELSE|BETWEEN)|\bIN\s*\([^()]*)\s*$/i;

function isQuotedAsValue(code: string, name: string): boolean {
  const beforeEachUse = code.split(`"${name}"`).slice(0, -1);
  return beforeEachUse.some((before) => BEFORE_A_VALUE.test(before));
}

/** The first rule that fits is used. */
export const SQL_RULES: readonly Rule[] = [
  { topic: 'backticks', pattern: /(?:Function with name |syntax error at or near ")\S*`/ },
  { topic: 'doubleQuotedText', pattern: UNKNOWN_COLUMN, when: isQuotedAsValue },
  {
    topic: 'missingFrom',
    pattern: /column "(.+)" was not found because the FROM clause is missing/,
  },
  { topic: 'unknownColumn', pattern: UNKNOWN_COLUMN },
  { topic: 'unknownColumn', pattern: /does not have a column named "(.+)"/ },
  { topic: 'unknownColumn', pattern: /Column "(.+)" does not exist on \w+ side of join/ },
  { topic: 'unknownTable', pattern: /Table with name (.+) does not exist/ },
  { topic: 'unknownAlias', pattern: /Referenced table "(.+)" not found/ },
  { topic: 'unknownFunction', pattern: /Function with name (.+) does not exist/ },
  { topic: 'ambiguousColumn', pattern: /Ambiguous reference to column name "(.+?)"/ },
  { topic: 'notGrouped', pattern: /column "?(.+?)"? must appear in the GROUP BY clause/ },
  { topic: 'aggregateInWhere', pattern: /WHERE clause cannot contain aggregates/ },
  { topic: 'windowInFilter', pattern: /(?:WHERE|HAVING) clause cannot contain window functions/ },
  { topic: 'nestedAggregate', pattern: /aggregate function calls cannot be nested/ },
  { topic: 'mixedTypes', pattern: /Cannot compare values of type|Could not convert string/ },
  { topic: 'unclosed', pattern: /unterminated quoted \w+ at or near "(.)/ },
  { topic: 'unfinished', pattern: /syntax error at end of input/ },
  { topic: 'sqlSyntax', pattern: /syntax error at or near "(.+)"/ },
];
