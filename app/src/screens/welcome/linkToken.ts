import {token} from '@reception/core/api/fields';
import * as z from 'zod';

/** People paste the whole link that they were given, or only its token. */
export const linkToken = z
  .string()
  .overwrite((text) => /[?&]token=([^&#\s]+)/.exec(text)?.[1] ?? text)
  .pipe(token);
