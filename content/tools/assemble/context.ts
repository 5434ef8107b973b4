import { verdictText, type DataVariant, type ResultTable } from '@datacairn/core/check';
import { v5 as nameBasedUuid } from 'uuid';
import { english } from '../english';
import type { Report } from '../report';
import type { Code } from '../source/types';
import type { Translations } from '../translation/load';
import type { TrialResults } from '../trials/trial';

// Learners' progress hangs on the ids made from this. It must never change.
const ID_NAMESPACE = '7c1d0b5e-4a63-4f0e-9b57-2d8f6e31a9c4';

export interface Assembly {
  results: TrialResults;
  translations: Translations;
  report: Report;
}

export function permanentId(...path: (string | number)[]): string {
  return nameBasedUuid(path.join('/'), ID_NAMESPACE);
}

/** The table that this code returned. Any other outcome is reported as a fault of `subject`. */
export function tableOf(
  code: Code,
  subject: string,
  { results, report }: Assembly,
  variant: DataVariant = 'data',
): ResultTable | undefined {
  const outcome = results.get(code)?.[variant];
  if (!outcome || outcome.kind === 'table') return outcome?.table;
  const where = variant === 'twin' ? ' on the twin' : '';
  return report.fault(
    code.at,
    `${subject} fails${where}: ${verdictText(outcome, code.language, english)}`,
  );
}
