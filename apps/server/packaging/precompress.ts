import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ico|ttf|wasm|bin)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Puts a Brotli and a gzip copy beside each file that lacks one. */
export async function precompress(folder: string): Promise<void> {
  const files = await readdir(folder, { recursive: true });
  const copies = files
    .filter((file) => COMPRESSIBLE.test(file))
    .flatMap((file) =>
      Object.entries(ENCODERS).map(([suffix, encode]) => ({
        file,
        copy: `${file}.${suffix}`,
        encode,
      })),
    )
    .filter(({ copy }) => !files.includes(copy));
  await Promise.all(
    copies.map(async ({ file, copy, encode }) => {
      await writeFile(join(folder, copy), await encode(await readFile(join(folder, file))));
    }),
  );
}
