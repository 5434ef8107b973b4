export type ErrorTopic =
  | 'aggregateInWhere'
  | 'ambiguousColumn'
  | 'assignmentAsTest'
  | 'backticks'
  | 'doubleQuotedText'
  | 'exit'
  | 'indentation'
  | 'input'
  | 'keyError'
  | 'missingFrom'
  | 'missingLibrary'
  | 'mixedTypes'
  | 'nameError'
  | 'nestedAggregate'
  | 'noFiles'
  | 'noPlots'
  | 'notGrouped'
  | 'pythonSyntax'
  | 'recursion'
  | 'seriesBrackets'
  | 'seriesTruth'
  | 'singleBrackets'
  | 'sqlSyntax'
  | 'unclosed'
  | 'unfinished'
  | 'unknownAlias'
  | 'unknownAttribute'
  | 'unknownColumn'
  | 'unknownFunction'
  | 'unknownTable'
  | 'windowInFilter';

export interface Rule {
  topic: ErrorTopic;
  /** Matches the engine's text. Its first group, if any, is the offending name. */
  pattern: RegExp;
  /** Tells apart two mistakes that the engine words alike. */
  when?: (code: string, name: string) => boolean;
}
