export interface Write {
  at: string;
  text: string;
}

/** Equal times fall to the greater text, so that every device picks the same winner. */
export function overwrites(write: Write, other: Write | undefined): boolean {
  if (!other) return true;
  const lead = Date.parse(write.at) - Date.parse(other.at);
  return lead === 0 ? write.text > other.text : lead > 0;
}

/** The time of an edit made at `now`: never before the version that it replaces. */
export function stampEdit(now: number, replaces?: string): string {
  return new Date(editTime(now, replaces)).toISOString();
}

function editTime(now: number, replaces?: string): number {
  return replaces ? Math.max(now, Date.parse(replaces) + 1) : now;
}

/** A time in the future becomes that of an edit made now. */
export function clampTime(at: string, now: number, replaces?: string): string {
  const latest = editTime(now, replaces);
  return new Date(Math.max(0, Math.min(Date.parse(at), latest))).toISOString();
}

export function laterTime(a: string, b: string): string {
  return Date.parse(b) > Date.parse(a) ? b : a;
}
