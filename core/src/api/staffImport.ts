import * as z from 'zod';
import type {Endpoints} from './endpoint';
import {id} from './fields';

export const MAX_IMPORT_ROWS = 20_000;

const skipCause = z.enum([
  'no_name',
  'guest',
  'disabled',
  'bad_phone',
  'bad_email',
  'bad_value',
  'repeated',
  'ambiguous',
  'other_sub_company',
]);
export type SkipCause = z.infer<typeof skipCause>;

/** A row as it was read. A field whose column the file lacks is absent. */
const importedRow = z.object({
  /** Its number in the file, as a spreadsheet shows it. */
  row: z.int(),
  action: z.enum(['created', 'updated', 'unchanged']),
  firstName: z.string(),
  lastName: z.string(),
  email: z.string().nullable().optional(),
  phone: z.string().nullable().optional(),
  department: z.string().nullable().optional(),
  hidden: z.boolean().optional(),
});
export type ImportedRow = z.infer<typeof importedRow>;

const skippedRow = z.object({
  row: z.int(),
  /** In English; the app translates `cause`. */
  reason: z.string(),
  cause: skipCause,
  name: z.string(),
  /** The cell at fault. */
  value: z.string().nullable(),
  /** Set when the row is someone who is already on the staff list. */
  staffId: id.nullable(),
});
export type SkippedRow = z.infer<typeof skippedRow>;

const importReport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.array(skippedRow),
  rows: z.array(importedRow),
  newDepartments: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReport>;

export const staffImportApi = {
  run: {
    method: 'POST',
    path: '/staff/import',
    summary: 'Import staff from CSV or .xlsx, all or nothing; dryRun previews',
    callers: 'admin',
    query: z.object({subCompanyId: id, dryRun: z.stringbool().optional()}),
    maxFileBytes: 10 * 1024 * 1024,
    response: importReport,
  },
} as const satisfies Endpoints;
