import {HOUR_MS} from '@reception/core/time/durations';
import {NOTICE_INTERVAL_MS} from '@reception/core/visits/states';
import type {Tx} from '../database/database';
import type {VisitRow} from '../database/tables';
import {ApiError} from '../lib/apiError';
import {readKiosk} from '../kiosks/kiosks';

export const UNANSWERED_AT_DOOR_PER_HOUR = 5;

export async function takeNoticeTurn(
  {db}: Tx,
  kioskId: string,
  now: number,
): Promise<void> {
  const {numUpdatedRows} = await db
    .updateTable('kiosk')
    .set({lastNoticeAt: now})
    .where('id', '=', kioskId)
    // A time far ahead means that the server's clock was put back.
    .where((eb) =>
      eb('lastNoticeAt', '<=', now - NOTICE_INTERVAL_MS).or(
        'lastNoticeAt',
        '>',
        now + NOTICE_INTERVAL_MS,
      ),
    )
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    const {lastNoticeAt} = await readKiosk(db, kioskId);
    throw new ApiError('too_soon', {
      retryAfterMs: lastNoticeAt + NOTICE_INTERVAL_MS - now,
    });
  }
}

/** A stranger at a locked door must not be able to ring one person, or reception, all day. */
export async function limitDoorNotices(
  {db}: Tx,
  visit: VisitRow,
): Promise<void> {
  const unanswered = await db
    .selectFrom('visit')
    .select('createdAt')
    .where('hostId', visit.hostId === null ? 'is' : '=', visit.hostId)
    .where('createdAt', '>', visit.createdAt - HOUR_MS)
    .where('kioskId', '=', visit.kioskId)
    .where('state', '!=', 'answered')
    .where('id', '!=', visit.id)
    .orderBy('createdAt', 'desc')
    .limit(UNANSWERED_AT_DOOR_PER_HOUR)
    .execute();
  const oldest = unanswered[UNANSWERED_AT_DOOR_PER_HOUR - 1];
  if (oldest) {
    throw new ApiError('host_limit', {
      retryAfterMs: oldest.createdAt + HOUR_MS - visit.createdAt,
    });
  }
}
