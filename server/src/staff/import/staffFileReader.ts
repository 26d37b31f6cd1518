// A program of its own, started by readStaffFile for one file.
import type {ErrorCode} from '@reception/core/api/errors';
import {ApiError} from '../../lib/apiError';
import {readPeople, type FilePerson} from './people';
import {readTable} from './table';

export interface Question {
  bytes: Buffer;
  country: string | null;
}

export type Answer =
  {people: FilePerson[]} | {code: ErrorCode; message: string};

async function answer({bytes, country}: Question): Promise<Answer> {
  try {
    return {people: readPeople(await readTable(bytes), country)};
  } catch (error) {
    if (error instanceof ApiError) {
      return {code: error.code, message: error.message};
    }
    throw error;
  }
}

process.on('message', async (question: Question) => {
  process.send?.(await answer(question));
});
