import {unzipSync, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import {ApiError} from '../../lib/apiError';

const MAX_UNPACKED_MB = 100;
const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g;

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** The cells of each sheet, as text. */
export async function readSheets(bytes: Buffer): Promise<string[][][]> {
  try {
    const sheets = await readXlsxFile(repack(bytes));
    return sheets.map(({data}) =>
      data.map((row) => row.map((cell) => String(cell ?? ''))),
    );
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('not_a_table');
  }
}

/** The reader sets no limit on what it unpacks, and takes `#N/A` for an empty cell. */
function repack(bytes: Buffer): Buffer {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({name, originalSize}) {
      const needed = /\.xml(\.rels)?$/.test(name);
      unpackedBytes += needed ? originalSize : 0;
      if (unpackedBytes > MAX_UNPACKED_MB * 1024 * 1024) {
        throw new ApiError('too_large', {
          message: `The workbook unpacks to more than ${MAX_UNPACKED_MB} MB.`,
        });
      }
      return needed;
    },
  });
  for (const [name, part] of Object.entries(parts)) {
    const xml = Buffer.from(part).toString('latin1');
    parts[name] = Buffer.from(xml.replace(ERROR_CELL, '$1"str"'), 'latin1');
  }
  return Buffer.from(zipSync(parts, {level: 0}));
}
