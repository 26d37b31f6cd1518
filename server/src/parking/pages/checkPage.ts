import type {FastifyInstance} from 'fastify';
import type {Db} from '../../database/database';
import type {TicketRow} from '../../database/parkingTables';
import {OPEN_TO_ANYONE} from '../../http/guard';
import {html, sendPage, type Html} from '../../http/html';
import type {Services} from '../../services';
import {CHECK_PATH, stateOf} from '../tickets';
import {asOf, PARKING_STYLE, slip, timeFact, numberPlate} from './parts';
import {readerOf, type PageReader} from './reader';

async function findByToken(
  db: Db,
  token: string,
): Promise<TicketRow | undefined> {
  return /^[A-Za-z0-9]+$/.test(token)
    ? db
        .selectFrom('parkingTicket')
        .selectAll()
        .where('checkToken', '=', token)
        .executeTakeFirst()
    : undefined;
}

function ticketSlip(ticket: TicketRow, reader: PageReader): Html {
  const {t, now} = reader;
  const state = stateOf(ticket, now);
  const until = t(state === 'valid' ? 'parking.validUntil' : 'parking.ranOut');
  const facts = html`${numberPlate(ticket.plate || t('parking.plateErased'))}
    <dl>
      <div><dt>${t('parking.number')}</dt><dd>${ticket.number}</dd></div>
      ${state !== 'void' && timeFact(until, ticket.validUntil, reader)}
    </dl>`;
  return html`${slip(state, t(`parking.state.${state}`), facts)} ${asOf(reader)}
    <form><button class="second">${t('parking.page.checkAgain')}</button></form>`;
}

/** Behind a ticket's QR code: the visitor's copy and the attendant's proof. It names no person. */
export function checkPage(app: FastifyInstance, services: Services): void {
  app.get<{Params: {token: string}}>(
    `${CHECK_PATH}/:token`,
    OPEN_TO_ANYONE,
    async (request, reply) => {
      const reader = await readerOf(services, request);
      const {t, language} = reader;
      const ticket = await findByToken(
        services.database.db,
        request.params.token,
      );
      return sendPage(reply, {
        language,
        title: t('parking.ticket'),
        header: t('parking.ticket'),
        style: PARKING_STYLE,
        status: ticket ? 200 : 404,
        body: ticket
          ? ticketSlip(ticket, reader)
          : slip(
              'void',
              t('parking.page.unknownTicket'),
              html`${t('parking.page.unknownTicketHint')}`,
            ),
      });
    },
  );
}
