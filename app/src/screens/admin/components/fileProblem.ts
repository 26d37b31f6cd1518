import type {TFunction} from 'i18next';
import type {ApiError, ApiErrorCode} from 'services/apiError';

const MEGABYTE = 1024 * 1024;

/** The server's own message names the row or the heading at fault. */
const WITH_DETAIL: ApiErrorCode[] = ['broken_quotes', 'repeated_column'];

/** Why a file was refused, with its name. */
export function fileProblem(
  name: string,
  {code, detail}: ApiError,
  maxBytes: number,
  t: TFunction,
): string {
  if (code === 'too_large') {
    return t('admin.file.tooLarge', {name, megabytes: maxBytes / MEGABYTE});
  }
  const problem = t('admin.file.refused', {name, reason: t(`errors.${code}`)});
  return detail && WITH_DETAIL.includes(code)
    ? `${problem}\n${detail}`
    : problem;
}
