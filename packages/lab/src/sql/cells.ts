import { decimalCell, floatCell, integerCell, type Cell } from '@datacairn/core/check';
import { Precision, Type, type DataType } from '@uwdata/flechette';

export type ReadCell = (value: unknown) => Cell;

/** With these, no value passes through a double on its way out of Arrow. */
export const EXACT_VALUES = { useBigInt: true, useDecimalInt: true, useBigIntTimestamp: true };

/** Undefined for a type that travels as DuckDB's text for it: an interval, a list, an ENUM. */
export function cellReader(type: DataType): ReadCell | undefined {
  switch (type.typeId) {
    case Type.Null:
    case Type.Bool:
    case Type.Utf8:
      return (value) => value as Cell;
    case Type.Int:
      return (value) => (typeof value === 'bigint' ? integerCell(value) : (value as number));
    case Type.Float:
      return type.precision === Precision.DOUBLE
        ? (value) => floatCell(value as number)
        : (value) => floatCell(shortestSingle(value as number));
    case Type.Decimal:
      return (value) => decimalCell(BigInt(value as bigint | number), type.scale);
    case Type.Date:
      return (value) => dateCell(value as number, (day) => day);
    case Type.Timestamp:
      // Arrow numbers its units from seconds (0) to nanoseconds (3).
      return (value) => timestampCell(value as bigint, type.unit * 3);
    default:
      return undefined;
  }
}

/** A FLOAT's 0.1 widens to 0.10000000149011612. This finds the 0.1 again. */
function shortestSingle(value: number): number {
  const candidates = [6, 7, 8, 9].map((digits) => Number(value.toPrecision(digits)));
  return candidates.find((candidate) => Math.fround(candidate) === value) ?? value;
}

function timestampCell(ticks: bigint, fractionDigits: number): Cell {
  const perSecond = 10n ** BigInt(fractionDigits);
  const rest = ((ticks % perSecond) + perSecond) % perSecond;
  const fraction = `.${String(rest).padStart(fractionDigits, '0')}`.replace(/\.?0*$/, '');
  const epochMs = Number((ticks - rest) / perSecond) * 1000;
  return dateCell(epochMs, (day, time) => `${day} ${time}${fraction}`);
}

function dateCell(epochMs: number, format: (day: string, time: string) => string): Cell {
  const date = new Date(epochMs);
  if (Number.isNaN(date.getTime())) return epochMs > 0 ? 'infinity' : '-infinity';
  const [day = '', time = ''] = date.toISOString().split(/[T.]/);
  return { date: format(day.replace(/^\+0*/, ''), time) };
}
