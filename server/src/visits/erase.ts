import {sql} from 'kysely';
import type {Services} from '../services';

const VISITS_PER_WRITE = 500;

/** Erases who came, and free text that may name them. That there was a visit stays. */
export async function eraseVisitorsBefore(
  {database}: Services,
  time: number,
): Promise<void> {
  let erased: bigint;
  do {
    ({numUpdatedRows: erased} = await database.write(({db}) =>
      db
        .updateTable('visit')
        .set({
          visitorName: '',
          company: null,
          replyText: sql`case when "replyTranslations" is not null then "replyText" end`,
        })
        .where(
          'id',
          'in',
          db
            .selectFrom('visit')
            .select('id')
            .where('visitorName', '<>', sql.lit(''))
            .where('createdAt', '<', time)
            .limit(VISITS_PER_WRITE),
        )
        .executeTakeFirstOrThrow(),
    ));
  } while (erased > 0n);
}
