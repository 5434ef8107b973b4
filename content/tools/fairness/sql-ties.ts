/** Where a query, or one in brackets, sorts and cuts its rows. */
interface QueryEnd {
  sorted: boolean;
  /** ORDER BY ALL leaves no tie, and takes no further key. */
  sortedByAll: boolean;
  /** The position of LIMIT, OFFSET or FETCH. */
  cutAt?: number;
  /** A UNION or its like, which sorts by its own columns only. */
  combined?: boolean;
}

const COMMENT_OR_QUOTED = /--.*|\/\*[^]*?\*\/|'[^']*'|"[^"]*"|(\$\w*\$)[^]*?\1/g;
const LANDMARK =
  /[()]|\bORDER\s+BY\b(?<all>\s+ALL\b)?|(?<!\.|\bAS\s+)\b(?:(?<cut>LIMIT|OFFSET|FETCH)|(?<set>UNION|INTERSECT|EXCEPT))\b/gi;
const ROW_NUMBER = /\brow_number\(\)\s*(OVER\s*\((?:[^()]|\((?:[^()]|\([^()]*\))*\))*\))/gi;

export function hasFinalOrderBy(sql: string): boolean {
  return queryEnds(skeletonOf(sql)).outer.sorted;
}

/**
 * Adds the result's columns as last sort keys, and more where an inner query is cut. Backwards, it
 * also numbers tied rows from the last. None of this changes a result that was determined.
 */
export function breakSqlTies(solution: string, columnCount: number, backwards: boolean): string {
  const sql = backwards ? numberTiesBackwards(solution) : solution;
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
  const innerCuts = inner.flatMap(({ cutAt, ...end }) =>
    cutAt === undefined || end.sortedByAll ? [] : { ...end, cutAt },
  );
  for (const { cutAt, sorted, combined } of innerCuts.sort((a, b) => b.cutAt - a.cutAt)) {
    const byArrival = combined ? '' : `, row_number() OVER () ${direction}`;
    insert(cutAt, `${sorted ? ',' : 'ORDER BY'} ${keys(1)}${byArrival}`);
  }
  return settled;
}

/** Tied rows take the numbers from their rank up to the count of rows so far. */
function numberTiesBackwards(sql: string): string {
  return [...skeletonOf(sql).matchAll(ROW_NUMBER)].reduceRight((text, match) => {
    const { 0: call, 1: window = '', index } = match;
    if (!/\bORDER\b/i.test(window) || /\b(ROWS|RANGE)\b/i.test(window)) return text;
    const end = index + call.length;
    const over = sql.slice(end - window.length, end);
    const mirrored = `(rank() ${over} + count(*) ${over} - row_number() ${over})`;
    return text.slice(0, index) + mirrored + text.slice(end);
  }, sql);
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
    else if (groups?.set) current.combined = true;
    else if (groups?.cut) current.cutAt ??= index;
    else Object.assign(current, { sorted: true, sortedByAll: groups?.all !== undefined });
  }
  return { outer, inner };
}
