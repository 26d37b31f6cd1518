import type {Reader} from '@reception/core/parking/ticketTime';
import type {FastifyRequest} from 'fastify';
import {translator, type Translate} from '../../lib/translate';
import {findOrganisation} from '../../organisation/organisation';
import type {Services} from '../../services';

export interface PageReader extends Reader {
  t: Translate;
}

/** Visitor and attendant open the same address, so the page is in the language of the phone at hand. */
export async function readerOf(
  {database, clock}: Services,
  request: FastifyRequest,
): Promise<PageReader> {
  const organisation = await findOrganisation(database.db);
  const wanted = (request.headers['accept-language'] ?? '')
    .toLowerCase()
    .split(',')
    .map((tag) => tag.trim().split(/[-;]/)[0])
    .map((code) => (code === 'no' || code === 'nn' ? 'nb' : code));
  const [offered] = wanted.flatMap(
    (code) => organisation?.languages.filter((own) => own === code) ?? [],
  );
  const language = offered ?? organisation?.defaultLanguage ?? 'en';
  return {
    language,
    t: translator(language),
    timezone: organisation?.timezone ?? 'UTC',
    now: clock.now(),
  };
}
