import {LANGUAGES, type Language} from '@reception/core/text/languages';
import type {FastifyRequest} from 'fastify';

/** The first language that the browser asks for, of those on offer. */
export function browserLanguage(
  {headers}: FastifyRequest,
  offered: readonly Language[] = LANGUAGES,
): Language | undefined {
  const [first] = (headers['accept-language'] ?? '')
    .toLowerCase()
    .split(',')
    .map((tag) => tag.trim().split(/[-;]/)[0])
    .map((code) => (code === 'no' || code === 'nn' ? 'nb' : code))
    .flatMap((code) => offered.filter((language) => language === code));
  return first;
}
