import {MAX_TYPED_PLATE_LENGTH, parkingApi} from '@reception/core/api/parking';
import {carKey, readPlate} from '@reception/core/parking/plates';
import type {FastifyInstance} from 'fastify';
import uniqBy from 'lodash/uniqBy';
import type {Db} from '../../database/database';
import type {TicketRow} from '../../database/parkingTables';
import {OPEN_TO_ANYONE} from '../../http/guard';
import {html, sendPage, type Html, type Page} from '../../http/html';
import type {Translate} from '../../lib/translate';
import type {Services} from '../../services';
import {ATTENDANT_PATH, isAttendantToken} from '../attendantLinks';
import {validTicketsLike} from '../lookUp';
import {asOf, PARKING_STYLE, slip, timeFact, numberPlate} from './parts';
import {readerOf, type PageReader} from './reader';

type Content = Pick<Page, 'body' | 'status'>;

const plateForm = parkingApi.issue.body.pick({plate: true}).catch({plate: ''});

// Posted, so that no plate stands in an address, a history or a proxy's log.
function form(t: Translate, refused?: {typed: string; why: string}): Html {
  return html`<form class="card" method="post">
    <label for="plate">${t('parking.plate')}</label>
    <input
      class="plate"
      id="plate"
      name="plate"
      value="${refused?.typed}"
      maxlength="${MAX_TYPED_PLATE_LENGTH}"
      required
      autocomplete="off"
      autocapitalize="characters"
      autocorrect="off"
      spellcheck="false"
      ${refused && html`aria-invalid="true" aria-describedby="problem"`} />
    ${refused && html`<p class="problem" id="problem" role="alert">${refused.why}</p>`}
    <button>${t('parking.page.check')}</button>
  </form>`;
}

async function verdict(
  db: Db,
  plate: string,
  reader: PageReader,
): Promise<Html> {
  const {t, now} = reader;
  const facts = (ticket: TicketRow) => html`${numberPlate(ticket.plate)}
      <dl>${timeFact(t('parking.validUntil'), ticket.validUntil, reader)}</dl>`;
  const tickets = uniqBy(await validTicketsLike(db, plate, now), 'carKey');
  const own = tickets.find((ticket) => ticket.carKey === carKey(plate));
  if (own) {
    return slip('valid', t('parking.state.valid'), facts(own));
  }
  // Typed without its hyphens, a plate could be either of two cars. Neither is called valid.
  const similar =
    tickets.length > 0 &&
    html`<section class="card slip">
      <div>${t('parking.page.similar')}</div>
      ${tickets.map((ticket) => html`<div>${facts(ticket)}</div>`)}
    </section>`;
  return html`${slip('void', t('parking.page.noTicket'), numberPlate(plate))} ${similar}`;
}

async function answer(
  db: Db,
  sent: unknown,
  reader: PageReader,
): Promise<Content> {
  const {t} = reader;
  const typed = plateForm.parse(sent).plate;
  const {plate, problem} = readPlate(typed);
  if (problem) {
    const why = t(`parking.plateProblem.${problem.kind}`, {
      character: problem.character,
    });
    return {status: 400, body: form(t, {typed, why})};
  }
  return {
    body: html`${await verdict(db, plate, reader)} ${asOf(reader)} ${form(t)}`,
  };
}

/** For someone in the car park with only a plate. It needs no account and names no person. */
export function attendantPage(app: FastifyInstance, services: Services): void {
  const {db} = services.database;
  app.route<{Params: {token: string}}>({
    ...OPEN_TO_ANYONE,
    method: ['GET', 'POST'],
    url: `${ATTENDANT_PATH}/:token`,
    async handler(request, reply) {
      const reader = await readerOf(services, request);
      const {t, language} = reader;
      const title = t('parking.page.attendant');
      const send = (content: Content) =>
        sendPage(reply, {
          ...content,
          language,
          title,
          header: title,
          style: PARKING_STYLE,
        });
      if (!(await isAttendantToken(db, request.params.token))) {
        const hint = html`${t('parking.page.unknownLinkHint')}`;
        return send({
          status: 404,
          body: slip('expired', t('parking.page.unknownLink'), hint),
        });
      }
      return send(
        request.method === 'POST'
          ? await answer(db, request.body, reader)
          : {body: form(t)},
      );
    },
  });
}
