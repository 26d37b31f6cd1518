import {MAX_IMPORT_ROWS} from '@reception/core/api/staffImport';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import {ApiError} from '../../lib/apiError';
import {readHeadings, type Columns, type Headings} from './headings';
import {isWorkbook, readSheets} from './workbook';

// The comma is last, so that a lone column of `Öberg, Åsa` stays one column.
const DELIMITERS = [';', '\t', '|', ','];
const ROWS_SEARCHED_FOR_HEADINGS = 50;

export interface Table {
  columns: Columns;
  /** How many cells the row of headings has. */
  width: number;
  /** Numbered as a spreadsheet shows them; empty rows are left out. */
  rows: {row: number; cells: string[]}[];
}

interface HeadingRow extends Headings {
  index: number;
  cells: string[];
  knownColumns: number;
}

export async function readTable(bytes: Buffer): Promise<Table> {
  const grid = isWorkbook(bytes)
    ? pickSheet(await readSheets(bytes))
    : readCsv(bytes);
  const headings = findHeadings(grid);
  if (!headings) {
    throw new ApiError('no_name_column');
  }
  if (headings.repeated) {
    throw new ApiError('repeated_column', {
      message: `Two columns are headed "${headings.repeated}". Remove or rename one.`,
    });
  }
  const headingsAgain = (cells: string[]): boolean =>
    cells.every((cell, index) => cell === headings.cells[index]);
  const rows = grid.flatMap((cells, index) =>
    index > headings.index &&
    cells.some((cell) => cell.trim()) &&
    !headingsAgain(cells)
      ? [{row: index + 1, cells}]
      : [],
  );
  if (rows.length > MAX_IMPORT_ROWS) {
    throw new ApiError('too_many_rows');
  }
  return {columns: headings.columns, width: headings.cells.length, rows};
}

function findHeadings(grid: string[][]): HeadingRow | undefined {
  const candidates = grid
    .slice(0, ROWS_SEARCHED_FOR_HEADINGS)
    .flatMap((cells, index) => {
      const headings = readHeadings(cells);
      return headings
        ? [
            {
              ...headings,
              index,
              cells,
              knownColumns: Object.keys(headings.columns).length,
            },
          ]
        : [];
    });
  return maxBy(candidates, 'knownColumns');
}

function pickSheet(sheets: string[][][]): string[][] {
  const known = sheets.map((sheet) => findHeadings(sheet)?.knownColumns ?? 0);
  // Beside a fuller sheet, a lone `Name` column lists something else, such as departments.
  const enough = known.some((count) => count > 1) ? 2 : 1;
  const [sheet, another] = sheets.filter(
    (_, index) => (known[index] ?? 0) >= enough,
  );
  if (another) {
    throw new ApiError('several_sheets');
  }
  return sheet ?? [];
}

function readCsv(bytes: Buffer): string[][] {
  const text = decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/^"?sep=.*\n/i, '');
  if (!text.trim() || text.includes('\0')) {
    throw new ApiError('not_a_table');
  }
  // A title above the headings misleads a guess from the first lines: see which one yields headings.
  const delimiter = maxBy(DELIMITERS, (candidate) => {
    const {data} = Papa.parse<string[]>(text, {
      delimiter: candidate,
      preview: ROWS_SEARCHED_FOR_HEADINGS,
    });
    const headings = findHeadings(data);
    return headings ? headings.knownColumns + headings.cells.length : 0;
  });
  const {data, errors} = Papa.parse<string[]>(text, {delimiter});
  if (errors[0] && findHeadings(data)) {
    throw new ApiError('broken_quotes', {
      message: `A quotation mark in row ${(errors[0].row ?? 0) + 1} is out of place.`,
    });
  }
  return data;
}

function decode(bytes: Buffer): string {
  // A list of names is too little text to tell one old code page from another, so only our languages' is offered.
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'],
    maxBytes: Number.MAX_SAFE_INTEGER,
    compatNames: false,
  });
  if (!encoding) {
    throw new ApiError('not_a_table');
  }
  return iconv.decode(bytes, encoding);
}
