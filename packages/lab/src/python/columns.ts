import { tableFromIPC, Type, type Batch, type Column, type DataType } from '@uwdata/flechette';

type FixedWidthType =
  | { kind: 'integer' | 'float' | 'boolean' }
  | { kind: 'decimal'; scale: number; bytes: number }
  | { kind: 'datetime' | 'time'; unit: string };

/** What harness/tables.py makes a pandas column from. */
export type SourceColumn = { name: string } & (
  | (FixedWidthType & { chunks: { length: number; values: unknown; validity?: Uint8Array }[] })
  /** `labels` is a JSON list of the distinct values, and `codes` points into it. */
  | { kind: 'object'; labels: string; codes: Int32Array }
);

const TIME_UNITS = ['s', 'ms', 'us', 'ns'] as const;
const DATE_UNITS = ['D', 'ms'] as const;

/** Numbers and dates stay in Arrow's buffers, which numpy reads whole. */
export function readColumns(arrowStream: Uint8Array): SourceColumn[] {
  const table = tableFromIPC(arrowStream);
  return table.schema.fields.map(({ name, type }, position) => {
    const column: Column<unknown> = table.getChildAt(position);
    const fixedWidth = fixedWidthType(type);
    if (!fixedWidth) return { name, kind: 'object', ...encodeObjects(column) };
    const chunks = column.data.map(({ length, values, validity, nullCount }) => ({
      length,
      values,
      validity: nullCount > 0 ? validity : undefined,
    }));
    return { name, ...fixedWidth, chunks };
  });
}

function fixedWidthType(type: DataType): FixedWidthType | undefined {
  switch (type.typeId) {
    case Type.Int:
      return { kind: 'integer' };
    case Type.Float:
      return { kind: 'float' };
    case Type.Bool:
      return { kind: 'boolean' };
    case Type.Decimal:
      return { kind: 'decimal', scale: type.scale, bytes: type.bitWidth / 8 };
    case Type.Date:
      return { kind: 'datetime', unit: DATE_UNITS[type.unit] };
    case Type.Timestamp:
      return { kind: 'datetime', unit: TIME_UNITS[type.unit] };
    case Type.Time:
      return { kind: 'time', unit: TIME_UNITS[type.unit] };
    default:
      return undefined;
  }
}

/** Equal texts become one Python object, which saves memory and speeds up grouping. */
function encodeObjects(column: Column<unknown>): { labels: string; codes: Int32Array } {
  const codeOf = new Map<unknown, number>();
  const distinct: unknown[] = [];
  const keys = column.type.typeId === Type.Utf8 ? column.data.flatMap(textKeys) : [...column];
  const codes = new Int32Array(keys.length).map((_, row) => {
    const code = codeOf.get(keys[row]);
    if (code !== undefined) return code;
    codeOf.set(keys[row], distinct.length);
    return distinct.push(column.at(row)) - 1;
  });
  const labels = JSON.stringify(distinct, (_key, value: unknown) =>
    // A list of numbers arrives as a typed array.
    ArrayBuffer.isView(value) ? Object.values(value) : value,
  );
  return { labels, codes };
}

/** Each text's bytes as a string. One decoding a batch is several times quicker than one a row. */
function textKeys(batch: Batch<unknown>): (string | null)[] {
  const bytes = new TextDecoder('latin1').decode(batch.values);
  const offsets = batch.offsets as Int32Array;
  return Array.from({ length: batch.length }, (_, row) =>
    batch.nullCount === 0 || batch.isValid(row)
      ? bytes.slice(offsets[row], offsets[row + 1])
      : null,
  );
}
