import type {TFunction} from 'i18next';
import type {ApiErrorCode} from 'services/apiError';

const MEGABYTE = 1024 * 1024;

/** Why a file was refused, with its name. */
export function fileProblem(
  name: string,
  code: ApiErrorCode,
  maxBytes: number,
  t: TFunction,
): string {
  return code === 'too_large'
    ? t('admin.file.tooLarge', {name, megabytes: maxBytes / MEGABYTE})
    : t('admin.file.refused', {name, reason: t(`errors.${code}`)});
}
