import { relative } from 'node:path';

export interface Place {
  file: string;
  line: number;
}

/** A fault fails the build, a notice does not, and a detail is printed only on request. */
export type Level = 'fault' | 'notice' | 'detail';

export interface Remark extends Place {
  level: Level;
  message: string;
}

/** Collects all that the build has to say, so that one run shows every fault. */
export class Report {
  private readonly remarks: Remark[] = [];

  add(level: Level, at: Place, message: string): void {
    this.remarks.push({ file: at.file, line: at.line, level, message });
  }

  fault(at: Place, message: string): undefined {
    this.add('fault', at, message);
  }

  list(level: Level): Remark[] {
    return this.remarks
      .filter((remark) => remark.level === level)
      .sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line);
  }
}

export function formatPlace({ file, line }: Place): string {
  return `${relative(process.cwd(), file)}:${line}`;
}

export function formatRemark(remark: Remark): string {
  const label = remark.level === 'notice' ? 'notice: ' : '';
  return `${formatPlace(remark)}: ${label}${remark.message.replaceAll('\n', '\n    ')}`;
}
