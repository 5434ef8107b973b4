import { decodeULEB128, encodeULEB128 } from '@thi.ng/leb128';

const HEADER_BYTES = 8;
const EXPORT_SECTION = 7;

function readNumber(wasm: Buffer, at: number): { value: number; end: number } {
  const [value, size] = decodeULEB128(wasm, at);
  return { value: Number(value), end: at + size };
}

function filterEntries(section: Buffer, keep: (name: string) => boolean): Buffer {
  const kept: Buffer[] = [];
  for (let at = readNumber(section, 0).end; at < section.length;) {
    const nameLength = readNumber(section, at);
    const kindAt = nameLength.end + nameLength.value;
    const { end } = readNumber(section, kindAt + 1);
    if (keep(section.toString('utf8', nameLength.end, kindAt)))
      kept.push(section.subarray(at, end));
    at = end;
  }
  return Buffer.concat([encodeULEB128(kept.length), ...kept]);
}

/** The same WebAssembly module with fewer exports. Its code and data are untouched. */
export function trimExports(wasm: Buffer, keep: (name: string) => boolean): Buffer {
  for (let at = HEADER_BYTES; at < wasm.length;) {
    const size = readNumber(wasm, at + 1);
    const end = size.end + size.value;
    if (wasm[at] === EXPORT_SECTION) {
      const section = filterEntries(wasm.subarray(size.end, end), keep);
      const before = wasm.subarray(0, at + 1);
      return Buffer.concat([before, encodeULEB128(section.length), section, wasm.subarray(end)]);
    }
    at = end;
  }
  throw new Error('The WebAssembly module has no exports.');
}
