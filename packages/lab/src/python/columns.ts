import { tableFromIPC, Type, type Column, type DataType } from '@uwdata/flechette';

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
  const codes = new Int32Array(column.length);
  let row = 0;
  for (const value of column) {
    const code = codeOf.get(value) ?? codeOf.size;
    if (code === codeOf.size) codeOf.set(value, code);
    codes[row++] = code;
  }
  const labels = JSON.stringify([...codeOf.keys()], (_key, value: unknown) =>
    // A list of numbers arrives as a typed array.
    ArrayBuffer.isView(value) ? Object.values(value) : value,
  );
  return { labels, codes };
}
