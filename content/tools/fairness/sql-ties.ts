/** Where a query, or one in brackets, sorts and cuts its rows. */
interface QueryEnd {
  sorted: boolean;
  /** ORDER BY ALL leaves no tie, and takes no further key. */
  sortedByAll: boolean;
  /** The position of LIMIT, OFFSET or FETCH. */
  cutAt?: number;
}

const COMMENT_OR_QUOTED = /--.*|\/\*[^]*?\*\/|'[^']*'|"[^"]*"|(\$\w*\$)[^]*?\1/g;
const LANDMARK =
  /[()]|\bORDER\s+BY\b(?<all>\s+ALL\b)?|(?<!\.|\bAS\s+)\b(?<cut>LIMIT|OFFSET|FETCH)\b/gi;

export function hasFinalOrderBy(sql: string): boolean {
  return queryEnds(skeletonOf(sql)).outer.sorted;
}

/**
 * Adds the result's columns as last sort keys, and an inner query's first column where that query
 * is cut. Neither changes a result that was determined.
 */
export function breakSqlTies(sql: string, columnCount: number, backwards: boolean): string {
  const direction = backwards ? 'DESC NULLS FIRST' : 'ASC NULLS LAST';
  const keys = (count: number): string =>
    Array.from({ length: count }, (_, column) => `${String(column + 1)} ${direction}`).join(', ');
  const skeleton = skeletonOf(sql);
  const { outer, inner } = queryEnds(skeleton);

  let settled = sql;
  const insert = (at: number, text: string): void => {
    settled = `${settled.slice(0, at)} ${text} ${settled.slice(at)}`;
  };
  // From the end backwards, so that earlier positions hold.
  if (outer.sorted ? !outer.sortedByAll : outer.cutAt !== undefined) {
    insert(
      outer.cutAt ?? skeleton.length,
      `${outer.sorted ? ',' : 'ORDER BY'} ${keys(columnCount)}`,
    );
  }
  const innerCuts = inner.flatMap((end) =>
    end.sorted && !end.sortedByAll ? (end.cutAt ?? []) : [],
  );
  for (const at of innerCuts.sort((a, b) => b - a)) insert(at, `, ${keys(1)}`);
  return settled;
}

/** The statement up to its last token, with comments and quoted text blanked in place. */
function skeletonOf(sql: string): string {
  return sql
    .replace(COMMENT_OR_QUOTED, (text) => (/^[-/]/.test(text) ? ' ' : '?').repeat(text.length))
    .replace(/[\s;]+$/, '');
}

function queryEnds(skeleton: string): { outer: QueryEnd; inner: QueryEnd[] } {
  const outer: QueryEnd = { sorted: false, sortedByAll: false };
  const open: QueryEnd[] = [];
  const inner: QueryEnd[] = [];
  for (const { 0: text, groups, index } of skeleton.matchAll(LANDMARK)) {
    const current = open.at(-1) ?? outer;
    if (text === '(') open.push({ sorted: false, sortedByAll: false });
    else if (text === ')') inner.push(...open.splice(-1));
    else if (groups?.cut) current.cutAt ??= index;
    else Object.assign(current, { sorted: true, sortedByAll: groups?.all !== undefined });
  }
  return { outer, inner };
}
