import compact from 'lodash/compact';
import type {Db} from '../database/database';
import {ApiError} from '../lib/apiError';

export function unknownReference(field: string, what: string): ApiError {
  return new ApiError('unknown_reference', {
    field,
    message: `${field}: There is no such ${what}`,
  });
}

export async function requireSubCompanies(
  db: Db,
  field: string,
  ids: (string | null)[],
): Promise<void> {
  const wanted = compact(ids);
  if (wanted.length === 0) {
    return;
  }
  const rows = await db
    .selectFrom('subCompany')
    .select('id')
    .where('id', 'in', wanted)
    .execute();
  if (rows.length < wanted.length) {
    throw unknownReference(field, 'sub-company');
  }
}

export async function requireImage(
  db: Db,
  field: string,
  url: string | null | undefined,
): Promise<void> {
  if (!url) {
    return;
  }
  const id = url.slice(url.lastIndexOf('/') + 1);
  if (
    !(await db
      .selectFrom('image')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst())
  ) {
    throw unknownReference(field, 'image');
  }
}
