import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';
import type {Plugin} from 'vite';

const TEXT_FILE = /\.(js|css|html|svg|json|webmanifest)$/;
// Browsers accept brotli over HTTPS only, so a plain-HTTP office needs gzip.
const ENCODERS = {br: promisify(brotliCompress), gz: promisify(gzip)};

async function writeSiblings(path: string): Promise<void> {
  const bytes = await readFile(path);
  for (const [extension, encode] of Object.entries(ENCODERS)) {
    await writeFile(`${path}.${extension}`, await encode(bytes));
  }
}

/** Writes the `.br` and `.gz` files that the server sends in place of each text file. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    apply: 'build',
    async writeBundle({dir = ''}, bundle) {
      const files = Object.keys(bundle).filter((file) => TEXT_FILE.test(file));
      await Promise.all(files.map((file) => writeSiblings(join(dir, file))));
    },
  };
}
